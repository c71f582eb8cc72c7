import { type PropsWithChildren, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModalCountContext } from '~ui/hooks/useModalEffects';

/** Hides the screens from screen readers under a sheet or dialog, which Paper's Modal does not. */
export function ModalBackground({ children }: PropsWithChildren) {
  const [modalCount, changeModalCount] = useReducer(
    (count: number, change: 1 | -1) => count + change,
    0
  );
  const isCovered = modalCount > 0;

  return (
    <View
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      // A flattened view would remount the screens' native views when these props change.
      collapsable={false}
      style={styles.background}
    >
      <ModalCountContext value={changeModalCount}>{children}</ModalCountContext>
    </View>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
