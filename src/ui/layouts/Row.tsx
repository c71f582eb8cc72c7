import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '~common/theme/tokens';

interface RowProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({
  gap = spacing.gap,
  align = 'center',
  justify,
  wrap,
  style,
  ...viewProps
}: RowProps) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap,
  };
  return <View {...viewProps} style={[layout, style]} />;
}
