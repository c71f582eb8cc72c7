import { SETPOINT_STEPS_C } from '../../modules/registration/schemas.js';
import type { UnitRegistry } from '../../modules/registration/unitRegistry.js';
import { ReferenceField } from '../devices/ReferenceField.js';
import { StatusPill } from '../devices/StatusPill.js';
import { translateDevices } from '../devices/translations.js';
import { ListPage } from '../records/ListPage.js';
import { formatSpace } from '../spaces/spaceOptions.js';
import { ChoiceField, NameField, type Option } from '../ui/fields.js';
import { useSitePath, useTranslate } from '../ui/pageContext.js';
import { RecordName } from '../ui/Table.js';
import { translateUi } from '../ui/translations.js';
import { formatCelsius, SettingsSummary } from './SettingsSummary.js';
import { translateUnits } from './translations.js';

const STEP_OPTIONS = SETPOINT_STEPS_C.map(stepC => ({
  value: String(stepC),
  label: formatCelsius(stepC),
}));

export function UnitFields(props: { spaceOptions: Option[]; controllerOptions: Option[] }) {
  const t = useTranslate(translateUnits);
  const tDevices = useTranslate(translateDevices);
  return (
    <>
      <NameField errorMessages={{ duplicate: tDevices('duplicateName') }} />
      <ReferenceField kind="space" options={props.spaceOptions} />
      <ReferenceField kind="controller" options={props.controllerOptions} />
      <ChoiceField
        name="setpointStepC"
        label={t('step')}
        hint={t('stepHint')}
        options={STEP_OPTIONS}
      />
    </>
  );
}

export function UnitListPage({ page }: { page: ReturnType<UnitRegistry['listUnits']> }) {
  const t = useTranslate(translateUnits);
  const tDevices = useTranslate(translateDevices);
  const tUi = useTranslate(translateUi);
  const getPath = useSitePath();
  return (
    <ListPage
      t={t}
      icon="unit"
      page={page}
      columns={[
        {
          header: tUi('name'),
          render: ({ unit: { id, name } }) => (
            <RecordName name={name} href={getPath(`units/${id}/edit`)} detail={id} />
          ),
        },
        { header: tDevices('space'), render: ({ space }) => formatSpace(space) },
        {
          header: tDevices('controller'),
          render: ({ controller }) => <StatusPill device={controller} />,
        },
        {
          header: t('settings'),
          render: ({ unit }) => (unit.hasReported ? <SettingsSummary {...unit} /> : null),
        },
        { header: t('step'), render: ({ unit }) => formatCelsius(unit.setpointStepC) },
      ]}
    />
  );
}
