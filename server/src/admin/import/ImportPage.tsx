import type { ImportKind, ImportPlan } from '../../modules/import/importService.js';
import { MAX_IMPORT_ROW_COUNT, type TableError } from '../../modules/import/parseTable.js';
import type { FormState } from '../http/forms.js';
import { Card } from '../ui/Card.js';
import { FileField, TextAreaField } from '../ui/fields.js';
import { Form } from '../ui/Form.js';
import { Layout } from '../ui/Layout.js';
import { useSitePath, useTranslate } from '../ui/pageContext.js';
import { translateUi } from '../ui/translations.js';
import { ImportErrors } from './ImportErrors.js';
import { ImportPreview } from './ImportPreview.js';
import { translateImport } from './translations.js';

interface ImportPageProps {
  kind: ImportKind;
  /** The pasted cells, or the uploaded file's content. */
  text: string;
  plan?: ImportPlan;
  /** Why the input as a whole was refused, and the field that it came from. */
  failure?: { field: 'file' | 'text'; error: TableError };
}

function ImportForm({ kind, text, failure }: ImportPageProps) {
  const t = useTranslate(translateImport);
  const getPath = useSitePath();
  const columns = t(`${kind}.columns`);
  const state: FormState = {
    values: { text },
    errors: failure && { [failure.field]: { code: 'invalid_format' } },
  };
  const errorMessages = failure && {
    invalid_format: t(`table.${failure.error.code}`, {
      columns,
      rowNumber: failure.error.rowNumber ?? null,
      maxRowCount: MAX_IMPORT_ROW_COUNT,
    }),
  };
  return (
    <Card>
      <p>{columns}</p>
      <Form state={state} submitLabel={t('preview')} cancelHref={getPath(kind)} isMultipart>
        <FileField
          name="file"
          label={t('file')}
          accept=".csv,.tsv,.txt"
          errorMessages={errorMessages}
        />
        <TextAreaField
          name="text"
          label={t('text')}
          hint={t('textHint')}
          placeholder={t(`${kind}.example`)}
          errorMessages={errorMessages}
        />
      </Form>
    </Card>
  );
}

export function ImportPage(props: ImportPageProps) {
  const { kind, text, plan } = props;
  const t = useTranslate(translateImport);
  const tUi = useTranslate(translateUi);
  const getPath = useSitePath();
  return (
    <Layout
      title={t(`${kind}.title`)}
      description={t('description', { maxRowCount: MAX_IMPORT_ROW_COUNT })}
      parent={{ href: getPath(kind), label: tUi(kind) }}
    >
      {plan?.counts.invalid === 0 ? (
        <ImportPreview plan={plan} text={text} />
      ) : (
        <>
          {plan && <ImportErrors plan={plan} />}
          <ImportForm {...props} />
        </>
      )}
    </Layout>
  );
}
