import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { selectAccountEmail, signOutRequested } from '~features/Session/sessionSlice';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { AppText } from '~ui/presentation/AppText';
import { Button } from '~ui/presentation/Button';

/** The way out of a signed-in screen from which Settings cannot be reached. */
export function SignOutFooter() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const email = useAppSelector(selectAccountEmail);
  return (
    <>
      <AppText variant="secondary" color="muted" centered>
        {t('session.signedInAs', { email })}
      </AppText>
      <Button
        variant="text"
        label={t('session.signOut')}
        onPress={() => dispatch(signOutRequested())}
      />
    </>
  );
}
