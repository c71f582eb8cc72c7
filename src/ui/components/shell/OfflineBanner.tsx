import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatTimestamp } from '~common/format/times';
import { applyOpacity } from '~common/theme/colorMixing';
import { radius, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { selectSiteUpdatedAtMs } from '~features/Site/siteSelectors';
import { useAnnouncement } from '~ui/hooks/useAnnouncement';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useNow } from '~ui/hooks/useNow';
import { useTimeLocale } from '~ui/hooks/useTimeLocale';
import { Row } from '~ui/layouts/Row';
import { AppText } from '~ui/presentation/AppText';
import { Icon } from '~ui/presentation/Icon';

// The banner does not scroll away, so it must leave room for the screen.
const MAX_FONT_SCALE = 1.4;

export function OfflineBanner() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const nowMs = useNow();
  const timeLocale = useTimeLocale();
  const updatedAtMs = useAppSelector(selectSiteUpdatedAtMs);
  const title = t('shell.offline.title');
  useAnnouncement(title);

  return (
    <Row
      accessible
      role="alert"
      wrap
      gap={spacing.sm}
      style={[
        styles.banner,
        {
          marginTop: insets.top + spacing.sm,
          backgroundColor: colors.surface,
          borderColor: applyOpacity(colors.fair, 0.5),
        },
      ]}
    >
      <Icon name="cloud-off-outline" size={18} color="fair" />
      <AppText variant="smallLabel" color="fair" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </AppText>
      {updatedAtMs !== null && (
        <AppText variant="secondary" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('shell.offline.lastUpdated', {
            time: formatTimestamp(updatedAtMs, nowMs, timeLocale),
          })}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
