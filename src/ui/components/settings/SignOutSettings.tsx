import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { signOutRequested } from '~features/Session/sessionSlice';
import { ConfirmDialog } from '~ui/presentation/ConfirmDialog';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';
import { RowGroup } from '~ui/presentation/RowGroup';

export function SignOutSettings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="logout" tone="poor" />}
          title={t('session.signOut')}
          titleColor="poor"
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('settings.signOutConfirmation.title')}
        message={t('settings.signOutConfirmation.message')}
        confirmLabel={t('session.signOut')}
        onConfirm={() => dispatch(signOutRequested())}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
