import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '~common/theme/tokens';
import { AppText } from '~ui/presentation/AppText';
import { IconButton } from '~ui/presentation/IconButton';

import { Row } from './Row';
import { Screen } from './Screen';

const MAX_FONT_SCALE = 1.4;

interface DetailScreenProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  trailing?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function DetailScreen({
  title,
  subtitle,
  onBack,
  trailing,
  footer,
  children,
}: DetailScreenProps) {
  const { t } = useTranslation();

  return (
    <Screen footer={footer}>
      <Row gap={spacing.xs} style={styles.header}>
        <IconButton icon="chevron-left" label={t('common.actions.back')} onPress={onBack} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="header"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="secondary"
              color="muted"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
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
  header: { paddingLeft: spacing.sm, paddingRight: spacing.screen, paddingVertical: spacing.md },
  titles: { flex: 1 },
  trailing: { maxWidth: '40%' },
});
