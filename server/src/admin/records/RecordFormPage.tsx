import type { FormState } from '../http/forms.js';
import { LinkButton } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Form } from '../ui/Form.js';
import { Layout } from '../ui/Layout.js';
import { useTranslate } from '../ui/pageContext.js';
import { translateUi } from '../ui/translations.js';
import type { NamedRecord, RecordEditor } from './recordEditor.js';

interface RecordFormPageProps<Row extends NamedRecord> {
  editor: RecordEditor<Row>;
  /** Undefined on the add page. */
  record?: Row;
  listPath: string;
  form: FormState;
}

export function RecordFormPage<Row extends NamedRecord>(props: RecordFormPageProps<Row>) {
  const { editor, record, listPath, form } = props;
  const t = useTranslate(translateUi);
  const detailPath = record && editor.getDetailPath?.(record.id);
  return (
    <Layout
      title={record?.name ?? editor.labels.create}
      parent={{ href: listPath, label: editor.labels.list }}
      actions={
        record && (
          <LinkButton
            href={`${listPath}/${record.id}/delete`}
            label={t('delete')}
            icon="delete"
            variant="danger"
          />
        )
      }
      isNarrow
    >
      <Card>
        <Form
          state={form}
          submitLabel={record ? t('save') : editor.labels.create}
          cancelHref={detailPath ?? listPath}
        >
          {editor.renderFields(record)}
        </Form>
      </Card>
    </Layout>
  );
}
