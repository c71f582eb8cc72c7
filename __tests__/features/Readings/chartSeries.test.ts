import { createHistoryReading } from '~dev/monitoringFactories';
import { splitIntoSegments } from '~features/Readings/chartSeries';

const getSegmentValues = (readings, metric) =>
  splitIntoSegments(readings.map(createHistoryReading), metric).map(segment =>
    segment.map(point => point.value)
  );

describe('splitIntoSegments', () => {
  it('starts a new segment after the sensor was silent', () => {
    const readings = [{ tempC: 22 }, { tempC: 23 }, { tempC: 25, isAfterGap: true }];
    expect(getSegmentValues(readings, 'tempC')).toEqual([[22, 23], [25]]);
  });

  it('leaves a gap where the metric is null', () => {
    const readings = [{ co2Ppm: 600 }, { co2Ppm: null }, { co2Ppm: 800 }];
    expect(getSegmentValues(readings, 'co2Ppm')).toEqual([[600], [800]]);
  });

  it('keeps a value of zero', () => {
    expect(getSegmentValues([{ pm25: 3 }, { pm25: 0 }], 'pm25')).toEqual([[3, 0]]);
  });
});
