import { createTimeTicks, createValueAxis } from '~features/Readings/chartAxes';

const CO2_THRESHOLDS = { fair: 1000, poor: 2000 };

const getThresholdValues = valueRange =>
  createValueAxis('co2Ppm', valueRange, CO2_THRESHOLDS)
    .gridLines.filter(line => line.band)
    .map(line => line.value);

const getTickLabels = (end, hours, timeZone) =>
  createTimeTicks(Date.parse(end), hours, { language: 'en', timeZone }).map(tick => tick.label);

describe('createValueAxis', () => {
  it('shows only the fair threshold while the air is good', () => {
    expect(getThresholdValues([450, 700])).toEqual([1000]);
  });

  it('adds the poor threshold once the air is fair', () => {
    expect(getThresholdValues([450, 1500])).toEqual([1000, 2000]);
  });

  it('gives a constant temperature a range of several degrees', () => {
    expect(createValueAxis('tempC', [24, 24]).domain).toEqual([22, 26]);
  });
});

describe('createTimeTicks', () => {
  it("marks round hours in the site's time zone", () => {
    expect(getTickLabels('2026-07-15T05:20:30Z', 24, 'Asia/Kolkata')).toEqual([
      '12:00',
      '18:00',
      '00:00',
      '06:00',
    ]);
  });

  it('keeps dates evenly spaced when the clocks change', () => {
    expect(getTickLabels('2026-03-11T18:00:00Z', 168, 'America/New_York')).toEqual([
      'Mar 5',
      'Mar 7',
      'Mar 9',
      'Mar 11',
    ]);
  });
});
