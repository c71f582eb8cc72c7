import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { signOutReasonDismissed } from '~features/Session/sessionSlice';
import { useBackButton } from '~ui/hooks/useBackButton';
import { Screen } from '~ui/layouts/Screen';
import { ScrollContent } from '~ui/layouts/ScrollContent';
import { Button } from '~ui/presentation/Button';
import { EmptyState } from '~ui/presentation/EmptyState';

export function AccountUnavailableScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const returnToSignIn = () => dispatch(signOutReasonDismissed());
  useBackButton(returnToSignIn);

  return (
    <Screen
      footer={
        <Button variant="text" label={t('session.code.changeEmail')} onPress={returnToSignIn} />
      }
    >
      <ScrollContent>
        <EmptyState icon="account-question-outline" title={t('session.accountUnavailable.title')} />
      </ScrollContent>
    </Screen>
  );
}
