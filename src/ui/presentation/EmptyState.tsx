import { StyleSheet, View } from 'react-native';

import type { Tone } from '~common/theme/palettes';
import { spacing } from '~common/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone = 'primary', title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} tone={tone} />
      <AppText role="heading" variant="headline" centered style={styles.spaced}>
        {title}
      </AppText>
      {message && (
        <AppText color="muted" centered>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={[styles.spaced, styles.action]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xl,
  },
  spaced: { marginTop: spacing.md },
  action: { minWidth: 160 },
});
