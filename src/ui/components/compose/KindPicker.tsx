import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeedbackKind } from '~common/api/types';
import { getTintColor } from '~common/theme/colorMixing';
import { radius, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { useServices } from '~ui/hooks/useServices';
import { Row } from '~ui/layouts/Row';
import { FEEDBACK_KIND_APPEARANCES } from '~ui/presentation/appearances';
import { AppText } from '~ui/presentation/AppText';
import { Card } from '~ui/presentation/Card';
import { Icon } from '~ui/presentation/Icon';
import { IconCircle } from '~ui/presentation/IconCircle';

const KINDS = Object.keys(FEEDBACK_KIND_APPEARANCES) as FeedbackKind[];
const ICON_CIRCLE_SIZE = 52;

// Three cards share 288 points on the narrowest screen.
const MAX_FONT_SCALE = 1.4;

interface KindPickerProps {
  value: FeedbackKind | null;
  onChange: (kind: FeedbackKind) => void;
  disabled: boolean;
}

export function KindPicker({ value, onChange, disabled }: KindPickerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { haptics } = useServices();

  return (
    <Row role="radiogroup" aria-label={t('feedback.compose.question')} align="stretch">
      {KINDS.map(kind => {
        const appearance = FEEDBACK_KIND_APPEARANCES[kind];
        const isSelected = kind === value;
        return (
          <Card
            key={kind}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            padded={false}
            outlineTone={isSelected ? appearance.tone : undefined}
            onPress={() => {
              haptics.play('selection');
              onChange(kind);
            }}
            style={[
              styles.card,
              isSelected && styles.selected,
              isSelected && { backgroundColor: getTintColor(colors, appearance.tone) },
            ]}
          >
            {isSelected ? (
              <View style={[styles.selectedIcon, { backgroundColor: colors[appearance.tone] }]}>
                <Icon name={appearance.icon} size={29} color="onPrimary" />
              </View>
            ) : (
              <IconCircle {...appearance} size={ICON_CIRCLE_SIZE} />
            )}
            <AppText variant="label" centered maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t(`common.feedbackKinds.${kind}`)}
            </AppText>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 18,
    paddingHorizontal: 3,
  },
  selectedIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    borderRadius: radius.round,
  },
  // The padding shrinks by the added border width, so that nothing moves on selection.
  selected: { borderWidth: 2, paddingVertical: 17, paddingHorizontal: 2 },
});
