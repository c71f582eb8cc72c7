import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { signOutRequested } from '~features/Session/sessionSlice';
import { ConfirmDialog } from '~ui/presentation/ConfirmDialog';

export function SignOutDialog({ visible, onCancel }: { visible: boolean; onCancel: () => void }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <ConfirmDialog
      visible={visible}
      destructive
      title={t('settings.signOutConfirmation.title')}
      message={t('settings.signOutConfirmation.message')}
      confirmLabel={t('session.signOut')}
      onConfirm={() => dispatch(signOutRequested())}
      onCancel={onCancel}
    />
  );
}
