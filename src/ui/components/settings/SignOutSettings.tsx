import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutDialog } from '~ui/components/session/SignOutDialog';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';
import { RowGroup } from '~ui/presentation/RowGroup';

export function SignOutSettings() {
  const { t } = useTranslation();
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
      <SignOutDialog visible={isConfirming} onCancel={() => setIsConfirming(false)} />
    </>
  );
}
