import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '~common/theme/tokens';
import { AppText } from '~ui/presentation/AppText';

import { Row } from './Row';

// The header does not scroll, so at 200% it would take a third of a small screen.
const MAX_FONT_SCALE = 1.3;

// A longer title is set smaller: truncation would cut the end, where "AC 1" and "AC 2" differ.
const MAX_FULL_SIZE_LENGTH = 26;
const LONG_TITLE_VARIANTS = { title: 'header', header: 'label' } as const;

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
  const isLong = title.length > MAX_FULL_SIZE_LENGTH;

  return (
    <Row gap={spacing.xs} style={[styles.header, style]}>
      {leading}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isLong ? LONG_TITLE_VARIANTS[titleVariant] : titleVariant}
          numberOfLines={isLong ? 3 : 2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="secondary"
            color="muted"
            numberOfLines={isLong ? 1 : 2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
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
