import { type PropsWithChildren, useEffect, useState } from 'react';
import { Modal } from 'react-native';

import { AppearanceProvider } from '~ui/containers/AppearanceProvider';
import { DetailScreen } from '~ui/layouts/DetailScreen';
import { ScrollContent } from '~ui/layouts/ScrollContent';
import { RowGroup } from '~ui/presentation/RowGroup';

interface SystemSettingsProps extends PropsWithChildren {
  subscribeToOpen: (listener: () => void) => () => void;
}

/** The page that "Open Settings" leads to in a browser. */
export function SystemSettings({ subscribeToOpen, children }: SystemSettingsProps) {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => subscribeToOpen(() => setIsOpen(true)), [subscribeToOpen]);

  if (!isOpen) return null;
  return (
    <Modal>
      <AppearanceProvider>
        <DetailScreen title="System settings" onBack={() => setIsOpen(false)}>
          <ScrollContent>
            <RowGroup>{children}</RowGroup>
          </ScrollContent>
        </DetailScreen>
      </AppearanceProvider>
    </Modal>
  );
}
