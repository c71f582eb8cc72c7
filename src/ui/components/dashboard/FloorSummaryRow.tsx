import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { joinDetails } from '~common/format/joinDetails';
import { formatDegrees } from '~common/format/numbers';
import { applyOpacity } from '~common/theme/colorMixing';
import { radius, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { selectFloorSummary } from '~features/Monitoring/climateSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Row } from '~ui/layouts/Row';
import { AppText } from '~ui/presentation/AppText';
import { Icon } from '~ui/presentation/Icon';
import { Touchable } from '~ui/presentation/Touchable';

const BANDS_BY_SEVERITY = ['poor', 'fair', 'good'] as const;

export function FloorSummaryRow({ floor, spaceCount }: { floor: string; spaceCount: number }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const summary = useAppSelector(state => selectFloorSummary(state, floor), shallowEqual);

  const unknownCount = spaceCount - summary.good - summary.fair - summary.poor;
  const segments = [
    ...BANDS_BY_SEVERITY.map(band => ({ key: band, count: summary[band], color: colors[band] })),
    { key: 'unknown' as const, count: unknownCount, color: applyOpacity(colors.muted, 0.4) },
  ].filter(({ count }) => count > 0);

  return (
    <Touchable
      onPress={() => navigation.navigate('Tabs', { screen: 'Spaces', params: { floor } })}
      style={styles.row}
    >
      <AppText variant="label" numberOfLines={2} style={styles.floor}>
        {floor}
      </AppText>
      <View style={styles.summary}>
        <Row gap={2}>
          {segments.map(({ key, count, color }) => (
            <View key={key} style={[styles.segment, { flex: count, backgroundColor: color }]} />
          ))}
        </Row>
        <AppText variant="caption" color="muted">
          {joinDetails(
            ...segments.map(({ key, count }) =>
              t(`monitoring.dashboard.bandCounts.${key}`, { count })
            )
          )}
        </AppText>
      </View>
      <AppText variant="label">{formatDegrees(summary.averageTempC)}</AppText>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  floor: { minWidth: 36, maxWidth: '25%' },
  summary: { flex: 1, gap: spacing.xs, paddingTop: spacing.xs },
  segment: { height: 6, borderRadius: radius.round },
});
