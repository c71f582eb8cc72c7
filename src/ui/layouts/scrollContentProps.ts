import type { ScrollViewProps } from 'react-native';

import { spacing } from '~common/theme/tokens';

/** Gives a list the screen's margins and gaps, and lets a tap land while the keyboard is open. */
export const scrollContentProps = {
  contentContainerStyle: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
  keyboardShouldPersistTaps: 'handled',
} satisfies ScrollViewProps;
