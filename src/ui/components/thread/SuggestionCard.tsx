import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Suggestion } from '~common/api/types';
import { getTintColor } from '~common/theme/colorMixing';
import { radius, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { Row } from '~ui/layouts/Row';
import { AppText } from '~ui/presentation/AppText';
import { Card } from '~ui/presentation/Card';
import { Icon } from '~ui/presentation/Icon';

import { SuggestedChange } from './SuggestedChange';

interface SuggestionCardProps {
  suggestion: Suggestion;
  /** The buttons. */
  children: ReactNode;
}

export function SuggestionCard({ suggestion, children }: SuggestionCardProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <Card outlineTone="primary" style={styles.card}>
      <Row gap={spacing.sm}>
        <Icon name="auto-fix" color="primary" />
        <AppText role="heading" variant="label" color="primary">
          {t('feedback.suggestion.title')}
        </AppText>
      </Row>
      <SuggestedChange current={suggestion.current} proposed={suggestion.proposed} />
      <AppText color="muted" style={styles.reason}>
        {suggestion.reason}
      </AppText>
      {suggestion.warnings.map(({ code, text }) => (
        <Row
          key={code}
          gap={spacing.sm}
          align="flex-start"
          style={[styles.warning, { backgroundColor: getTintColor(colors, 'fair') }]}
        >
          <Icon name="alert-circle-outline" size={18} color="fair" />
          <AppText variant="secondary" color="fair" style={styles.warningText}>
            {text}
          </AppText>
        </Row>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, padding: spacing.screen },
  reason: { marginBottom: spacing.xs },
  warning: { padding: spacing.gap, borderRadius: radius.tile },
  warningText: { flex: 1 },
});
