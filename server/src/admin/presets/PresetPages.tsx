import {
  FAN_SPEEDS,
  MAX_SETPOINT_C,
  MIN_SETPOINT_C,
  MODES,
} from '../../modules/commands/unitSettings.js';
import type { PresetRegistry } from '../../modules/registration/presetRegistry.js';
import { ListPage } from '../records/ListPage.js';
import { ChoiceField, NameField, TextField } from '../ui/fields.js';
import { useSitePath, useTranslate } from '../ui/pageContext.js';
import { RecordName } from '../ui/Table.js';
import { translateUi } from '../ui/translations.js';
import { SettingsSummary } from '../units/SettingsSummary.js';
import { translateUnits } from '../units/translations.js';
import { translatePresets } from './translations.js';

export function PresetFields() {
  const t = useTranslate(translatePresets);
  const tUnits = useTranslate(translateUnits);
  return (
    <>
      <NameField />
      <ChoiceField
        name="mode"
        label={t('mode')}
        options={MODES.map(mode => ({ value: mode, label: tUnits(`mode.${mode}`) }))}
      />
      <TextField
        name="setpointC"
        label={t('setpoint')}
        hint={t('setpointHint', { minC: MIN_SETPOINT_C, maxC: MAX_SETPOINT_C })}
        inputMode="decimal"
      />
      <ChoiceField
        name="fan"
        label={t('fan')}
        options={FAN_SPEEDS.map(fan => ({ value: fan, label: tUnits(`fan.${fan}`) }))}
      />
    </>
  );
}

export function PresetListPage({ page }: { page: ReturnType<PresetRegistry['listPresets']> }) {
  const t = useTranslate(translatePresets);
  const tUi = useTranslate(translateUi);
  const tUnits = useTranslate(translateUnits);
  const getPath = useSitePath();
  return (
    <ListPage
      t={t}
      icon="preset"
      page={page}
      columns={[
        {
          header: tUi('name'),
          render: ({ id, name }) => <RecordName name={name} href={getPath(`presets/${id}/edit`)} />,
        },
        { header: tUnits('settings'), render: preset => <SettingsSummary {...preset} power /> },
      ]}
    />
  );
}
