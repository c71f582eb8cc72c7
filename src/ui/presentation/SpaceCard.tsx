import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '~common/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';

interface SpaceCardProps {
  name: string;
  status: ReactNode;
  onPress: () => void;
  /** The values at the end of the row. */
  children: ReactNode;
}

export function SpaceCard({ name, status, onPress, children }: SpaceCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        {status}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
});
