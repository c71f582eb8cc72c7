import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAppTheme } from '~common/theme/useAppTheme';

/** A themed `refreshControl`. All props are forwarded because Android passes the list as a child. */
export function PullToRefresh(props: RefreshControlProps) {
  const { colors } = useAppTheme();
  return (
    <RefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.raisedSurface}
      {...props}
    />
  );
}
