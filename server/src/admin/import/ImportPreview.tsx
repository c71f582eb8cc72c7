import type { CheckedRow, ImportPlan } from '../../modules/import/importService.js';
import { Banner } from '../ui/Banner.js';
import { LinkButton } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Form } from '../ui/Form.js';
import { usePage, useTranslate } from '../ui/pageContext.js';
import { Pill } from '../ui/Pill.js';
import { type Column, Table } from '../ui/Table.js';
import { translateImport } from './translations.js';

const MAX_PREVIEW_ROW_COUNT = 50;

export function ImportPreview({ plan, text }: { plan: ImportPlan; text: string }) {
  const { fields, rows, counts, ignoredHeaders } = plan;
  const { path } = usePage();
  const t = useTranslate(translateImport);
  const columns: Column<CheckedRow>[] = [
    ...fields.map(field => ({
      header: t(`field.${field}`),
      render: ({ cells }: CheckedRow) => cells[field] || null,
    })),
    {
      header: t('result'),
      render: ({ status }) =>
        status === 'new' ? (
          <Pill tone="good" label={t('status.new')} />
        ) : (
          <Pill tone="neutral" label={t('status.existing')} />
        ),
    },
  ];
  return (
    <Card
      title={t('preview')}
      description={`${t('new', { count: counts.new })} · ${t('existing', { count: counts.existing })}`}
    >
      {ignoredHeaders.length > 0 && (
        <Banner tone="fair">{t('ignored', { headers: ignoredHeaders.join(', ') })}</Banner>
      )}
      {counts.new > 0 ? (
        <Form
          state={{ values: {} }}
          submitLabel={t('commit', { count: counts.new })}
          cancelHref={path}
          isMultipart
        >
          <input type="hidden" name="step" value="commit" />
          <input type="hidden" name="text" value={text} />
        </Form>
      ) : (
        <div class="actions">
          <LinkButton href={path} label={t('startOver')} />
          {t('nothingNew')}
        </div>
      )}
      <Table columns={columns} rows={rows.slice(0, MAX_PREVIEW_ROW_COUNT)} />
      {rows.length > MAX_PREVIEW_ROW_COUNT && (
        <small>{t('firstRows', { count: MAX_PREVIEW_ROW_COUNT })}</small>
      )}
    </Card>
  );
}
