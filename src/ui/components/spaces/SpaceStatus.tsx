import { useTranslation } from 'react-i18next';

import { formatPercent } from '~common/format/numbers';
import { spacing } from '~common/theme/tokens';
import { getMetricValue } from '~features/Monitoring/airQuality';
import type { StoredSpace } from '~features/Site/siteRecords';
import { Row } from '~ui/layouts/Row';
import { AppText } from '~ui/presentation/AppText';
import { BandPill } from '~ui/presentation/BandPill';
import { Icon } from '~ui/presentation/Icon';

import { SensorStatusPill } from './SensorStatusPill';

/** A space's air quality and humidity, or the reason why they are not current. */
export function SpaceStatus({ space, isLive }: { space: StoredSpace; isLive: boolean }) {
  const { t } = useTranslation();
  const humidity = formatPercent(getMetricValue(space, 'humidityPct'));

  if (!isLive) {
    return (
      <Row>
        <SensorStatusPill spaceId={space.id} />
      </Row>
    );
  }
  return (
    <Row gap={spacing.sm} wrap>
      {space.airQuality && <BandPill band={space.airQuality} />}
      <Row gap={1}>
        <Icon name="water-outline" size={14} color="muted" />
        <AppText
          aria-label={t('monitoring.humidity', { humidity })}
          variant="secondary"
          color="muted"
        >
          {humidity}
        </AppText>
      </Row>
    </Row>
  );
}
