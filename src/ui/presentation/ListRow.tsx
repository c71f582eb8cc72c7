import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ForegroundColor } from '~common/theme/palettes';
import { spacing } from '~common/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ForegroundColor;
  /** Shown at the end of the title's line. */
  timestamp?: string;
  subtitle?: string;
  subtitleColor?: ForegroundColor;
  leading?: ReactNode;
  /** Passive content, such as a pill or a value, that is part of the row's touch target. */
  trailing?: ReactNode;
  /** A switch or button. It sits outside the row's touch target so screen readers can reach it. */
  control?: ReactNode;
  showChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  timestamp,
  subtitle,
  subtitleColor = 'muted',
  leading,
  trailing,
  control,
  showChevron,
  style,
  ...touchableProps
}: ListRowProps) {
  const Container = touchableProps.onPress ? Touchable : View;

  return (
    <View style={styles.row}>
      <Container {...touchableProps} style={[styles.content, style]}>
        {leading}
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="label" color={titleColor} style={styles.text}>
              {title}
            </AppText>
            {timestamp && (
              <AppText variant="caption" color="muted">
                {timestamp}
              </AppText>
            )}
          </View>
          {subtitle ? (
            <AppText variant="secondary" color={subtitleColor}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
        {showChevron && <Icon name="chevron-right" size={22} color="muted" />}
      </Container>
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '50%' },
  control: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.card },
});
