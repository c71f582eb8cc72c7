import type { Metric } from '~common/api/types';
import type { Tone } from '~common/theme/palettes';
import type { ValueAxis } from '~features/Readings/chartAxes';

export interface GradientStop {
  /** 0 at the bottom of the plot and 1 at its top. */
  offset: number;
  tone: Tone;
}

/** Temperature shades from cool to warm; an air-quality line changes colour at each threshold. */
export function createGradientStops(
  metric: Metric,
  { domain, gridLines }: ValueAxis
): GradientStop[] {
  if (metric === 'tempC')
    return [
      { offset: 0.2, tone: 'primary' },
      { offset: 0.8, tone: 'heat' },
    ];
  if (metric === 'humidityPct')
    return [
      { offset: 0, tone: 'primary' },
      { offset: 1, tone: 'primary' },
    ];

  const stops: GradientStop[] = [];
  let lowerTone: Tone = 'good';
  for (const { value, band } of gridLines) {
    if (!band) continue;
    const offset = (value - domain[0]) / (domain[1] - domain[0]);
    stops.push({ offset, tone: lowerTone }, { offset, tone: band });
    lowerTone = band;
  }
  return stops;
}
