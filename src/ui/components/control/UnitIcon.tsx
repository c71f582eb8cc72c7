import { StyleSheet, View } from 'react-native';

import { radius } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import type { Appearance } from '~ui/presentation/appearances';
import { Icon } from '~ui/presentation/Icon';
import { IconCircle } from '~ui/presentation/IconCircle';

export function UnitIcon({ isConfirmed, ...appearance }: Appearance & { isConfirmed?: boolean }) {
  const { colors } = useAppTheme();
  return (
    <View>
      <IconCircle {...appearance} />
      {isConfirmed && (
        <View style={[styles.badge, { backgroundColor: colors.surface }]}>
          <Icon name="check-circle" size={16} color="good" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', right: -4, bottom: -3, borderRadius: radius.round },
});
