import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, spacing } from '~common/theme/tokens';
import { formatSetpointAndFan, formatSettings } from '~features/Commands/settingsText';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { selectPresets } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { HorizontalScroller } from '~ui/layouts/HorizontalScroller';
import { Row } from '~ui/layouts/Row';
import { MODE_APPEARANCES } from '~ui/presentation/appearances';
import { AppText } from '~ui/presentation/AppText';
import { Card } from '~ui/presentation/Card';
import { Icon } from '~ui/presentation/Icon';
import { SectionLabel } from '~ui/presentation/SectionLabel';

export function PresetRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const presets = useAppSelector(selectPresets);
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <View style={styles.section}>
      <SectionLabel>{t('control.presets.title')}</SectionLabel>
      {presets.length === 0 ? (
        <Card>
          <AppText variant="secondary" color="muted">
            {t('control.presets.empty')}
          </AppText>
        </Card>
      ) : (
        <HorizontalScroller>
          {presets.map(preset => {
            const { icon, tone } = MODE_APPEARANCES[preset.mode];
            return (
              <Card
                key={preset.id}
                aria-label={`${preset.name}, ${formatSettings(t, preset)}`}
                disabled={isOffline}
                onPress={() => navigation.navigate('PresetTargets', { presetId: preset.id })}
                style={[styles.card, isOffline && styles.disabled]}
              >
                <Row gap={6}>
                  <Icon name={icon} color={tone} size={18} />
                  <AppText variant="label" numberOfLines={1} style={styles.name}>
                    {preset.name}
                  </AppText>
                </Row>
                <AppText variant="secondary" color="muted">
                  {formatSetpointAndFan(t, preset)}
                </AppText>
              </Card>
            );
          })}
        </HorizontalScroller>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { minWidth: 136, maxWidth: 240, gap: spacing.xs, paddingVertical: spacing.md },
  name: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
