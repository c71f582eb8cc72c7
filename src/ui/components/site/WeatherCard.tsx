import { useTranslation } from 'react-i18next';

import { joinDetails } from '~common/format/joinDetails';
import { formatPercent, formatTemperature } from '~common/format/numbers';
import { selectSite } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Card } from '~ui/presentation/Card';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';

import { getWeatherAppearance } from './weatherAppearance';

export function WeatherCard() {
  const { t } = useTranslation();
  const weather = useAppSelector(state => selectSite(state)?.outdoorWeather);
  const text = weather
    ? {
        title: t('monitoring.weather.outside', { temperature: formatTemperature(weather.tempC) }),
        subtitle: joinDetails(
          weather.condition && t(`monitoring.weather.conditions.${weather.condition}`),
          weather.humidityPct !== null &&
            t('monitoring.humidity', { humidity: formatPercent(weather.humidityPct) })
        ),
      }
    : { title: t('monitoring.weather.unknown'), subtitle: t('monitoring.weather.unknownReason') };

  return (
    <Card padded={false}>
      <ListRow leading={<IconCircle {...getWeatherAppearance(weather?.condition)} />} {...text} />
    </Card>
  );
}
