import type { HolidayRow } from '../../../db/schema/automation.js';
import type { FormState } from '../../http/forms.js';
import { Card } from '../../ui/Card.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { FieldRow, NameField, TextField } from '../../ui/fields.js';
import { Form, PostButton } from '../../ui/Form.js';
import { Layout } from '../../ui/Layout.js';
import { usePage, useSitePath, useTranslate } from '../../ui/pageContext.js';
import { Table } from '../../ui/Table.js';
import { translateSchedulePages } from './translations.js';

function HolidayTable({ holidays }: { holidays: HolidayRow[] }) {
  const t = useTranslate(translateSchedulePages);
  const getPath = useSitePath();
  // A date without a time parses as midnight in UTC.
  const dateFormat = new Intl.DateTimeFormat(usePage().locale, {
    dateStyle: 'full',
    timeZone: 'UTC',
  });
  return (
    <Table
      rows={holidays}
      columns={[
        { header: t('name'), render: ({ name }) => name },
        { header: t('date'), render: ({ date }) => dateFormat.format(new Date(date)) },
        {
          header: '',
          render: ({ id }) => (
            <PostButton action={getPath(`schedules/holidays/${id}/delete`)} label={t('remove')} />
          ),
        },
      ]}
    />
  );
}

export function HolidaysPage({ holidays, form }: { holidays: HolidayRow[]; form: FormState }) {
  const t = useTranslate(translateSchedulePages);
  const getPath = useSitePath();
  return (
    <Layout
      title={t('holidays')}
      description={t('holidaysDescription')}
      parent={{ href: getPath('schedules'), label: t('title') }}
      isNarrow
    >
      <Card>
        <Form state={form} submitLabel={t('addHoliday')}>
          <FieldRow>
            <TextField
              name="date"
              type="date"
              label={t('date')}
              errorMessages={{ duplicate: t('dateDuplicate'), too_small: t('datePast') }}
            />
            <NameField />
          </FieldRow>
        </Form>
      </Card>
      <Card title={t('upcomingHolidays')}>
        {holidays.length > 0 ? (
          <HolidayTable holidays={holidays} />
        ) : (
          <EmptyState icon="schedule" text={t('noHolidays')} />
        )}
      </Card>
    </Layout>
  );
}
