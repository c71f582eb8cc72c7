import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '~common/theme/tokens';

/** A row of chips or cards that scrolls to the screen's edges from inside the screen margin. */
export function HorizontalScroller(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
