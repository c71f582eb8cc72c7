import { useTranslation } from 'react-i18next';

import { joinDetails } from '~common/format/joinDetails';
import { selectSpaceSensor } from '~features/Monitoring/spaceSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useTimestampFormat } from '~ui/hooks/useTimestampFormat';
import { DEVICE_STATUS_APPEARANCES } from '~ui/presentation/appearances';
import { Notice } from '~ui/presentation/Notice';

/** Explains why a space's readings are greyed or missing. */
export function SensorNotice({ spaceId, readingAt }: { spaceId: string; readingAt?: string }) {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormat();
  const sensor = useAppSelector(state => selectSpaceSensor(state, spaceId));

  if (!sensor) {
    return (
      <Notice
        icon="thermometer-off"
        tone="muted"
        title={t('monitoring.sensor.missing')}
        message={t('monitoring.sensor.missingMessage')}
      />
    );
  }
  if (sensor.status === 'online') return null;
  return (
    <Notice
      {...DEVICE_STATUS_APPEARANCES[sensor.status]}
      title={joinDetails(t(`monitoring.sensor.${sensor.status}`), sensor.faultCode)}
      message={
        readingAt
          ? t('monitoring.sensor.staleMessage', { time: formatTimestamp(readingAt) })
          : t('monitoring.sensor.neverReportedMessage')
      }
    />
  );
}
