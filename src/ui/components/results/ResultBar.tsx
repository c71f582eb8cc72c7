import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '~common/theme/colorMixing';
import { radius, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import type { OutcomeCounts } from '~features/Commands/outcomes';
import { OUTCOME_APPEARANCES } from '~ui/components/control/controlAppearances';

const CATEGORY_ORDER = ['ok', 'pending', 'failed', 'unknown', 'skipped'] as const;
const BAR_HEIGHT = 8;

/** Decorative: the sheet's title has the same counts. */
export function ResultBar({ counts }: { counts: OutcomeCounts }) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {CATEGORY_ORDER.filter(category => counts[category] > 0).map(category => {
        const backgroundColor =
          category === 'pending'
            ? applyOpacity(colors.muted, 0.3)
            : colors[OUTCOME_APPEARANCES[category].tone];
        return (
          <View
            key={category}
            style={[styles.segment, { flexGrow: counts[category], backgroundColor }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  segment: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radius.round },
});
