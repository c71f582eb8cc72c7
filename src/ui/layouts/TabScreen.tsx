import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '~common/theme/tokens';
import { AppText } from '~ui/presentation/AppText';

import { Row } from './Row';
import { Screen } from './Screen';

// The header does not scroll, so at 200% it would take a third of a small screen.
const MAX_FONT_SCALE = 1.3;

interface TabScreenProps {
  title: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, subtitle, trailing, footer, children }: TabScreenProps) {
  return (
    <Screen hasTabBar footer={footer}>
      <Row style={styles.header}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </Row>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.gap },
  titles: { flex: 1 },
  trailing: { maxWidth: '50%' },
});
