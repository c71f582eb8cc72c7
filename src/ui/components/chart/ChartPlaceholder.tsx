import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ApiError } from '~common/api/apiResult';
import { radius, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { getErrorMessage } from '~common/translations/getErrorMessage';
import { AppText } from '~ui/presentation/AppText';
import { Button } from '~ui/presentation/Button';
import { IconCircle } from '~ui/presentation/IconCircle';
import { Skeleton } from '~ui/presentation/Skeleton';

import { CHART_HEIGHT } from './useChartGeometry';

interface ChartPlaceholderProps {
  isLoaded: boolean;
  error?: ApiError;
  onRetry: () => void;
}

/** Takes the chart's space while its history is loading, has failed or is empty. */
export function ChartPlaceholder({ isLoaded, error, onRetry }: ChartPlaceholderProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  if (!isLoaded && !error) {
    return (
      <Skeleton>
        <View style={[styles.placeholder, { backgroundColor: colors.raisedSurface }]} />
      </Skeleton>
    );
  }
  return (
    <View style={styles.placeholder}>
      <IconCircle
        icon={error ? 'cloud-alert-outline' : 'chart-line'}
        tone={error ? 'fair' : 'muted'}
        size={44}
      />
      <AppText variant="secondary" color="muted" centered>
        {error ? getErrorMessage(t, error.code) : t('monitoring.chart.empty')}
      </AppText>
      {error && (
        <Button variant="text" compact label={t('common.actions.retry')} onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    minHeight: CHART_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.tile,
  },
});
