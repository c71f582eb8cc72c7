import { type PropsWithChildren, useState } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';

import { AppearanceProvider } from '~ui/containers/AppearanceProvider';
import { DetailScreen } from '~ui/layouts/DetailScreen';
import { ScrollContent } from '~ui/layouts/ScrollContent';
import { RowGroup } from '~ui/presentation/RowGroup';

/** Opens from the handle at the right edge of every screen. */
export function DevMenu({ apiUrl, children }: PropsWithChildren<{ apiUrl: string }>) {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={{ left: 10, top: 10, bottom: 10 }}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
    );
  }
  return (
    <Modal onRequestClose={closeMenu}>
      <AppearanceProvider>
        <DetailScreen title="Dev menu" subtitle={apiUrl} onBack={closeMenu}>
          <ScrollContent>
            <RowGroup>{children}</RowGroup>
          </ScrollContent>
        </DetailScreen>
      </AppearanceProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 7,
    height: 56,
    borderTopLeftRadius: 7,
    borderBottomLeftRadius: 7,
    backgroundColor: '#8892B066',
  },
});
