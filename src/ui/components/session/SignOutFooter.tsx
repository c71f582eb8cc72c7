import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectAccountEmail } from '~features/Session/sessionSlice';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { AppText } from '~ui/presentation/AppText';
import { Button } from '~ui/presentation/Button';

import { SignOutDialog } from './SignOutDialog';

/** The way out of a signed-in screen from which Settings cannot be reached. */
export function SignOutFooter() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const email = useAppSelector(selectAccountEmail);
  return (
    <>
      <AppText variant="secondary" color="muted" centered>
        {t('session.signedInAs', { email })}
      </AppText>
      <Button variant="text" label={t('session.signOut')} onPress={() => setIsConfirming(true)} />
      <SignOutDialog visible={isConfirming} onCancel={() => setIsConfirming(false)} />
    </>
  );
}
