import { DATASETS } from '../../modules/export/exportService.js';
import { createTranslator } from '../../translations/createTranslator.js';
import type { FormState } from '../http/forms.js';
import { requireSite } from '../http/pageState.js';
import { Card } from '../ui/Card.js';
import { ChoiceField, FieldRow, TextField } from '../ui/fields.js';
import { Form } from '../ui/Form.js';
import { Layout } from '../ui/Layout.js';
import { usePage, useTranslate } from '../ui/pageContext.js';

const translateExport = createTranslator({
  en: {
    title: 'Export',
    description: 'A CSV file for a spreadsheet. Days follow {{timezone}} time.',
    dataset: 'Data',
    datasetHint:
      'Hourly readings have each hour’s minimum, mean and maximum, and are kept for good. Raw readings go back to {{firstRawDate}}.',
    hourly: 'Hourly readings',
    raw: 'Raw readings',
    commands: 'Command log',
    firstDate: 'First day',
    lastDate: 'Last day',
    rawExpired:
      'Raw readings go back to {{firstRawDate}}. For earlier days, choose hourly readings.',
    reversedRange: 'The last day cannot be before the first.',
    download: 'Download CSV',
  },
  ko: {
    title: '내보내기',
    description: '스프레드시트에서 열 수 있는 CSV 파일입니다. 날짜는 {{timezone}} 기준입니다.',
    dataset: '데이터',
    datasetHint:
      '시간별 측정값에는 최솟값, 평균, 최댓값이 있으며 계속 보관됩니다. 원본 측정값은 {{firstRawDate}}부터 받을 수 있습니다.',
    hourly: '시간별 측정값',
    raw: '원본 측정값',
    commands: '제어 기록',
    firstDate: '시작일',
    lastDate: '종료일',
    rawExpired:
      '원본 측정값은 {{firstRawDate}}부터 있습니다. 그 이전은 시간별 측정값을 선택해 주세요.',
    reversedRange: '종료일은 시작일보다 빠를 수 없습니다.',
    download: 'CSV 다운로드',
  },
});

export function ExportPage({ form, firstRawDate }: { form: FormState; firstRawDate: string }) {
  const { timezone } = requireSite(usePage());
  const t = useTranslate(translateExport);
  return (
    <Layout title={t('title')} description={t('description', { timezone })} isNarrow>
      <Card>
        <Form state={form} submitLabel={t('download')}>
          <ChoiceField
            name="dataset"
            label={t('dataset')}
            hint={t('datasetHint', { firstRawDate })}
            options={DATASETS.map(dataset => ({ value: dataset, label: t(dataset) }))}
          />
          <FieldRow>
            <TextField
              name="firstDate"
              label={t('firstDate')}
              type="date"
              errorMessages={{ too_small: t('rawExpired', { firstRawDate }) }}
            />
            <TextField
              name="lastDate"
              label={t('lastDate')}
              type="date"
              errorMessages={{ conflict: t('reversedRange') }}
            />
          </FieldRow>
        </Form>
      </Card>
    </Layout>
  );
}
