import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '~common/theme/colorMixing';
import { radius, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { AppText } from '~ui/presentation/AppText';
import { Icon, type IconName } from '~ui/presentation/Icon';
import { Touchable } from '~ui/presentation/Touchable';

const MAX_BADGE_COUNT = 99;
// Five labels share 320 points on the narrowest screen.
const MAX_FONT_SCALE = 1.2;

interface TabButtonProps {
  icon: IconName;
  label: string;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ icon, label, badgeCount, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const color = isSelected ? 'primary' : 'muted';

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('shell.tabWithBadge', { label, count: badgeCount }) : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          { backgroundColor: applyOpacity(colors.primary, isSelected ? 0.16 : 0) },
        ]}
      >
        <Icon name={icon} size={24} color={color} />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.heat }]}>
            <AppText
              variant="captionLabel"
              color="onPrimary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="captionLabel"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 32,
    borderRadius: radius.round,
  },
  badge: {
    position: 'absolute',
    top: -3,
    left: 31,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
  },
});
