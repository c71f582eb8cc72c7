import type { SpaceRow } from '../../../db/schema/sites.js';
import type { FormState } from '../../http/forms.js';
import type { NamedRecord } from '../../records/recordEditor.js';
import { LinkButton } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { ChoiceField } from '../../ui/fields.js';
import { Form } from '../../ui/Form.js';
import { Layout } from '../../ui/Layout.js';
import { useSitePath, useTranslate } from '../../ui/pageContext.js';
import { translateAutoModePages } from './translations.js';
import { useAutoModePath } from './useAutoModePath.js';

interface PresetChoicePageProps {
  space: SpaceRow;
  presets: (NamedRecord & { setpointC: number })[];
  form: FormState;
}

export function PresetChoicePage({ space, presets, form }: PresetChoicePageProps) {
  const t = useTranslate(translateAutoModePages);
  const getPath = useAutoModePath();
  const getSitePath = useSitePath();
  const options = presets.map(({ id, name, setpointC }) => ({
    value: id,
    label: `${name} · ${setpointC} °C`,
  }));

  return (
    <Layout title={space.name} parent={{ href: getPath(), label: t('title') }} isNarrow>
      <Card>
        {presets.length > 0 ? (
          <Form
            state={form}
            action={getPath(`/${space.id}`)}
            submitLabel={t(space.autoMode ? 'savePreset' : 'turnOnAutoMode')}
            cancelHref={getPath()}
          >
            <ChoiceField
              name="presetId"
              label={t('preset')}
              hint={t('presetHint')}
              options={options}
              errorMessages={{ required: t('presetRequired') }}
            />
          </Form>
        ) : (
          <EmptyState icon="preset" text={t('noPresets')}>
            <LinkButton
              href={getSitePath('presets/new')}
              label={t('addPreset')}
              variant="primary"
            />
          </EmptyState>
        )}
      </Card>
    </Layout>
  );
}
