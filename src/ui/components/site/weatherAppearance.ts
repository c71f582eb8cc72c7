import type { WeatherCondition } from '~common/api/types';
import type { Appearance } from '~ui/presentation/appearances';

const WEATHER_APPEARANCES: Record<WeatherCondition, Appearance> = {
  'clear-night': { icon: 'weather-night', tone: 'dry' },
  cloudy: { icon: 'weather-cloudy', tone: 'muted' },
  exceptional: { icon: 'weather-cloudy-alert', tone: 'poor' },
  fog: { icon: 'weather-fog', tone: 'muted' },
  hail: { icon: 'weather-hail', tone: 'primary' },
  lightning: { icon: 'weather-lightning', tone: 'fair' },
  'lightning-rainy': { icon: 'weather-lightning-rainy', tone: 'fair' },
  partlycloudy: { icon: 'weather-partly-cloudy', tone: 'fair' },
  pouring: { icon: 'weather-pouring', tone: 'primary' },
  rainy: { icon: 'weather-rainy', tone: 'primary' },
  snowy: { icon: 'weather-snowy', tone: 'primary' },
  'snowy-rainy': { icon: 'weather-snowy-rainy', tone: 'primary' },
  sunny: { icon: 'weather-sunny', tone: 'fair' },
  windy: { icon: 'weather-windy', tone: 'fan' },
  'windy-variant': { icon: 'weather-windy-variant', tone: 'fan' },
};

export function getWeatherAppearance(condition?: WeatherCondition | null): Appearance {
  return condition ? WEATHER_APPEARANCES[condition] : { icon: 'thermometer', tone: 'muted' };
}
