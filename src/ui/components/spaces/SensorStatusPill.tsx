import { useTranslation } from 'react-i18next';

import { joinDetails } from '~common/format/joinDetails';
import { selectSpaceSensor } from '~features/Monitoring/spaceSelectors';
import { selectSpaceById } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useTimestampFormat } from '~ui/hooks/useTimestampFormat';
import { DEVICE_STATUS_APPEARANCES } from '~ui/presentation/appearances';
import { Pill } from '~ui/presentation/Pill';

/** Says why a space has no current reading, with the time of its last one. */
export function SensorStatusPill({ spaceId }: { spaceId: string }) {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormat();
  const status = useAppSelector(state => selectSpaceSensor(state, spaceId)?.status);
  const readingAt = useAppSelector(state => selectSpaceById(state, spaceId)?.latestReading?.at);
  const time = readingAt && formatTimestamp(readingAt);

  if (!status) return <Pill tone="muted" label={t('monitoring.sensor.missing')} />;
  if (status === 'fault') {
    return (
      <Pill
        {...DEVICE_STATUS_APPEARANCES.fault}
        label={joinDetails(t('monitoring.sensor.fault'), time)}
      />
    );
  }
  return (
    <Pill
      {...DEVICE_STATUS_APPEARANCES.offline}
      label={time ? t('common.offlineSince', { time }) : t('monitoring.sensor.neverReported')}
    />
  );
}
