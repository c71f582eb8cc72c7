import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Band, Metric } from '~common/api/types';
import { formatMetricValue, METRIC_UNITS } from '~common/format/metrics';
import { spacing } from '~common/theme/tokens';
import { Row } from '~ui/layouts/Row';
import { AppText } from '~ui/presentation/AppText';
import { BandPill } from '~ui/presentation/BandPill';
import { Card } from '~ui/presentation/Card';
import { MetricValue } from '~ui/presentation/MetricValue';

interface MetricTileProps {
  metric: Metric;
  value: number | null;
  band: Band | null;
  isLive: boolean;
  selected: boolean;
  onPress: () => void;
}

export function MetricTile({ metric, value, band, isLive, selected, onPress }: MetricTileProps) {
  const { t } = useTranslation();

  return (
    <Card
      role="radio"
      aria-checked={selected}
      outlineTone={selected ? 'primary' : undefined}
      padded={false}
      onPress={onPress}
      style={[styles.tile, selected && styles.selected]}
    >
      <AppText variant="secondary" color="muted">
        {t(`common.metrics.${metric}`)}
      </AppText>
      <MetricValue
        value={formatMetricValue(metric, value)}
        unit={METRIC_UNITS[metric]}
        size="smallValue"
        color={isLive ? 'text' : 'muted'}
      />
      {isLive && band && (
        <Row>
          <BandPill band={band} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 3, paddingHorizontal: spacing.md, paddingVertical: spacing.gap },
  // The wider border takes its extra point from the padding, so the content does not move.
  selected: { borderWidth: 2, paddingHorizontal: spacing.md - 1, paddingVertical: spacing.gap - 1 },
});
