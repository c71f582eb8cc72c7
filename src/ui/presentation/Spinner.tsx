import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import type { ForegroundColor } from '~common/theme/palettes';
import { useAppTheme } from '~common/theme/useAppTheme';

interface SpinnerProps extends Omit<ActivityIndicatorProps, 'color'> {
  color?: ForegroundColor;
}

export function Spinner({ color = 'primary', ...props }: SpinnerProps) {
  const { colors } = useAppTheme();
  return <ActivityIndicator {...props} color={colors[color]} />;
}
