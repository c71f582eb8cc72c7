import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatNumber } from '~common/format/numbers';
import { spacing } from '~common/theme/tokens';
import { selectSite } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { AppText } from '~ui/presentation/AppText';
import { Card } from '~ui/presentation/Card';
import { Icon } from '~ui/presentation/Icon';

import { getWeatherAppearance } from './weatherAppearance';

export function WeatherChip() {
  const { t } = useTranslation();
  const weather = useAppSelector(state => selectSite(state)?.outdoorWeather);
  if (!weather) return null;
  const { icon, tone } = getWeatherAppearance(weather.condition);

  return (
    <Card padded={false} style={styles.chip}>
      <Icon name={icon} color={tone} size={18} />
      <AppText variant="smallLabel" maxFontSizeMultiplier={1.2}>
        {t('monitoring.weather.outside', { temperature: `${formatNumber(weather.tempC)}°` })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
