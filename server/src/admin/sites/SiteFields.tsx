import { TIME_ZONES } from '../../modules/registration/schemas.js';
import { FieldRow, NameField, SelectField, TextField } from '../ui/fields.js';
import { useTranslate } from '../ui/pageContext.js';
import { translateSites } from './translations.js';

const TIME_ZONE_OPTIONS = TIME_ZONES.map(zone => ({ value: zone, label: zone }));

export function SiteFields() {
  const t = useTranslate(translateSites);
  // The coordinates keep the full keyboard, because the decimal keypad has no minus sign.
  return (
    <>
      <NameField />
      <SelectField
        name="timezone"
        label={t('timezone')}
        hint={t('timezoneHint')}
        options={TIME_ZONE_OPTIONS}
      />
      <FieldRow>
        <TextField name="latitude" label={t('latitude')} hint={t('latitudeHint')} />
        <TextField name="longitude" label={t('longitude')} hint={t('longitudeHint')} />
      </FieldRow>
    </>
  );
}
