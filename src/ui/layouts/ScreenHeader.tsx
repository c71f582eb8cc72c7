import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '~common/theme/tokens';
import { AppText } from '~ui/presentation/AppText';

import { Row } from './Row';

// The header does not scroll, so at 200% it would take a third of a small screen.
const TEXT_LIMITS = { numberOfLines: 2, maxFontSizeMultiplier: 1.3 };

interface ScreenHeaderProps {
  title: string;
  titleVariant: 'title' | 'header';
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ScreenHeader({
  title,
  titleVariant,
  subtitle,
  leading,
  trailing,
  style,
}: ScreenHeaderProps) {
  return (
    <Row gap={spacing.xs} style={[styles.header, style]}>
      {leading}
      <View style={styles.titles}>
        <AppText role="heading" variant={titleVariant} {...TEXT_LIMITS}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="muted" {...TEXT_LIMITS}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  titles: { flex: 1 },
  trailing: { maxWidth: '50%', marginLeft: spacing.xs },
});
