import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '~common/theme/tokens';

interface GridProps extends ViewProps {
  columnCount: number;
  gap?: number;
  children: ReactNode;
}

/** Equal-width cells. A child with `flexGrow: 1` fills the height of its row. */
export function Grid({ columnCount, gap = spacing.gap, children, style, ...viewProps }: GridProps) {
  // Rounded down, because three widths of 33.3…% can exceed the row and wrap.
  const cellStyle = {
    width: `${Math.floor(10_000 / columnCount) / 100}%`,
    padding: gap / 2,
  } as const;

  return (
    <View {...viewProps} style={[styles.grid, { margin: -gap / 2 }, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={cellStyle}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
