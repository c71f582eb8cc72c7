import { ROLES } from '../../modules/auth/schemas.js';
import { ChoiceField, type Option, SelectField, TextField } from '../ui/fields.js';
import { useTranslate } from '../ui/pageContext.js';
import { translateUi } from '../ui/translations.js';
import { translateAccounts } from './translations.js';

export function AccountFields(props: { siteOptions: Option[]; spaceOptions: Option[] }) {
  const t = useTranslate(translateAccounts);
  const tUi = useTranslate(translateUi);
  return (
    <>
      <TextField name="displayName" label={tUi('name')} />
      <TextField
        name="email"
        label={t('email')}
        hint={t('emailHint')}
        type="email"
        errorMessages={{ duplicate: t('duplicateEmail'), conflict: t('deletedEmail') }}
      />
      <ChoiceField
        name="role"
        label={t('role')}
        hint={t('roleHint')}
        options={ROLES.map(role => ({ value: role, label: t(role) }))}
      />
      <SelectField
        name="siteId"
        label={t('site')}
        emptyLabel={t('noSite')}
        options={props.siteOptions}
      />
      {props.spaceOptions.length > 0 && (
        <SelectField
          name="homeSpaceId"
          label={t('homeSpace')}
          hint={t('homeSpaceHint')}
          emptyLabel={t('noHomeSpace')}
          options={props.spaceOptions}
        />
      )}
    </>
  );
}
