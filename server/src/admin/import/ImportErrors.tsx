import type { FieldError } from '../../fieldErrors.js';
import type { ImportField } from '../../modules/import/importer.js';
import type { ImportPlan } from '../../modules/import/importService.js';
import { Banner } from '../ui/Banner.js';
import { Card } from '../ui/Card.js';
import { useTranslate } from '../ui/pageContext.js';
import { Table } from '../ui/Table.js';
import { translateUi } from '../ui/translations.js';
import { translateImport } from './translations.js';

const MAX_LISTED_ROW_COUNT = 100;
const MAX_SHOWN_VALUE_LENGTH = 100;

function ErrorMessage({
  field,
  error: { code, limit = 0 },
}: {
  field: ImportField;
  error: FieldError;
}) {
  const t = useTranslate(translateImport);
  const tUi = useTranslate(translateUi);
  if (code === 'duplicate') return t('repeatedRow');
  if (code === 'conflict') return t(field === 'email' ? 'unavailableEmail' : 'ambiguousSpace');
  if (code === 'invalid_choice') return t(field === 'role' ? 'unknownRole' : 'unknownSpace');
  return tUi(`error.${code}`, { limit });
}

export function ImportErrors({ plan: { fields, rows, counts } }: { plan: ImportPlan }) {
  const t = useTranslate(translateImport);
  const cellErrors = rows
    .filter(row => row.status === 'invalid')
    .slice(0, MAX_LISTED_ROW_COUNT)
    .flatMap(({ rowNumber, cells, errors }) =>
      fields.flatMap(field => {
        const error = errors[field];
        return error ? { rowNumber, field, error, value: cells[field] } : [];
      })
    );
  return (
    <Card title={t('errorsTitle', { count: counts.invalid })}>
      <Banner tone="poor">{t('errorsText')}</Banner>
      <Table
        rows={cellErrors}
        columns={[
          { header: t('rowHeader'), render: ({ rowNumber }) => t('row', { rowNumber }) },
          { header: t('column'), render: ({ field }) => t(`field.${field}`) },
          {
            header: t('value'),
            render: ({ value }) => value.slice(0, MAX_SHOWN_VALUE_LENGTH) || null,
          },
          { header: t('problem'), render: cellError => <ErrorMessage {...cellError} /> },
        ]}
      />
      {counts.invalid > MAX_LISTED_ROW_COUNT && (
        <small>{t('firstRows', { count: MAX_LISTED_ROW_COUNT })}</small>
      )}
    </Card>
  );
}
