import { WEEKDAYS } from '../../../modules/automation/schedules/occurrences.js';
import { requireSite } from '../../http/pageState.js';
import type { NamedRecord } from '../../records/recordEditor.js';
import { toSpaceOption } from '../../spaces/spaceOptions.js';
import { ChoiceField, FieldRow, NameField, SelectField, TextField } from '../../ui/fields.js';
import { usePage, useTranslate } from '../../ui/pageContext.js';
import { OFF_ACTION } from './formSchemas.js';
import { translateSchedulePages } from './translations.js';

interface ScheduleFieldsProps {
  presets: NamedRecord[];
  spaces: (NamedRecord & { floor: string })[];
}

export function ScheduleFields({ presets, spaces }: ScheduleFieldsProps) {
  const t = useTranslate(translateSchedulePages);
  const { timezone } = requireSite(usePage());
  return (
    <>
      <NameField hint={t('nameHint')} />
      <ChoiceField
        name="weekdays"
        label={t('days')}
        options={WEEKDAYS.map(day => ({ value: String(day), label: t(`weekday.${day}`) }))}
        errorMessages={{ required: t('daysRequired') }}
        isMultiple
      />
      <FieldRow>
        <TextField name="localTime" type="time" label={t('time')} hint={timezone} />
        <SelectField
          name="action"
          label={t('action')}
          options={[
            { value: OFF_ACTION, label: t('turnOff') },
            ...presets.map(({ id, name }) => ({ value: id, label: t('applyPreset', { name }) })),
          ]}
        />
      </FieldRow>
      <ChoiceField
        name="scope"
        label={t('spaces')}
        hint={t('scopeHint')}
        options={[
          { value: 'site', label: t('allSpaces') },
          { value: 'spaces', label: t('someSpaces') },
        ]}
      />
      <div class="space-choices">
        <ChoiceField
          name="spaceIds"
          label={t('someSpaces')}
          options={spaces.map(toSpaceOption)}
          errorMessages={{ invalid_format: t('spacesRequired') }}
          isMultiple
        />
      </div>
      <ChoiceField
        name="status"
        label={t('status')}
        options={[
          { value: 'enabled', label: t('enabled') },
          { value: 'disabled', label: t('disabled') },
        ]}
      />
    </>
  );
}
