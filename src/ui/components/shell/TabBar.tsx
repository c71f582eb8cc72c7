import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { TabParams } from '~common/navigation/routes';
import { spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { selectFeedbackBadgeCount } from '~features/Feedback/feedbackSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import type { IconName } from '~ui/presentation/Icon';

import { TabButton } from './TabButton';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Dashboard: 'view-dashboard',
  Spaces: 'floor-plan',
  FeedbackList: 'message-text',
  Control: 'air-conditioner',
  Settings: 'cog',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const feedbackBadgeCount = useAppSelector(selectFeedbackBadgeCount);

  function selectTab({ key, name }: (typeof state.routes)[number]) {
    // A list that uses `useScrollToTop` listens for this event.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      // VoiceOver announces tabs only inside a `tabbar`, which Android does not have.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      style={[styles.bar, { backgroundColor: colors.gradientStart, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        return (
          <TabButton
            key={route.key}
            icon={TAB_ICONS[name]}
            label={t(`shell.tabs.${name}`)}
            badgeCount={name === 'FeedbackList' ? feedbackBadgeCount : 0}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', paddingHorizontal: spacing.xs } });
