import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { FeedbackKind } from '~common/api/types';
import { joinDetails } from '~common/format/joinDetails';
import { spacing } from '~common/theme/tokens';
import { getMetricValue } from '~features/Monitoring/airQuality';
import { useSpace } from '~ui/hooks/useSpace';
import { Row } from '~ui/layouts/Row';
import { FEEDBACK_KIND_APPEARANCES } from '~ui/presentation/appearances';
import { AppText } from '~ui/presentation/AppText';
import { Button } from '~ui/presentation/Button';
import { Card } from '~ui/presentation/Card';
import { Temperature } from '~ui/presentation/Temperature';
import { Touchable } from '~ui/presentation/Touchable';
import { TrendLine } from '~ui/presentation/TrendLine';

import { SpaceStatus } from './SpaceStatus';

const FEEDBACK_KINDS: FeedbackKind[] = ['hot', 'cold', 'stuffy'];
const TREND_WIDTH_RATIO = 0.36;

export function HomeSpaceCard({ spaceId }: { spaceId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trendWidth = useWindowDimensions().width * TREND_WIDTH_RATIO;
  const { space, isLive } = useSpace(spaceId);
  if (!space) return null;

  return (
    <Card padded={false}>
      <Touchable
        onPress={() => navigation.navigate('SpaceDetail', { spaceId })}
        style={styles.summary}
      >
        <Row justify="space-between" gap={spacing.xs} wrap>
          <View style={styles.titles}>
            <AppText variant="secondary" color="muted">
              {joinDetails(t('monitoring.spaces.homeSpace'), space.floor)}
            </AppText>
            <AppText variant="header">{space.name}</AppText>
          </View>
          <SpaceStatus space={space} isLive={isLive} />
        </Row>
        <Row justify="space-between">
          <Temperature
            valueC={getMetricValue(space, 'tempC')}
            size="large"
            color={isLive ? 'text' : 'muted'}
          />
          <TrendLine values={space.tempTrend} width={trendWidth} height={48} muted={!isLive} />
        </Row>
      </Touchable>
      <Row gap={6} wrap style={styles.actions}>
        {FEEDBACK_KINDS.map(kind => (
          <Button
            key={kind}
            variant="tonal"
            compact
            label={t(`common.feedbackKinds.${kind}`)}
            {...FEEDBACK_KIND_APPEARANCES[kind]}
            onPress={() => navigation.navigate('ComposeFeedback', { spaceId, kind })}
            style={styles.action}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.screen, paddingBottom: spacing.sm },
  titles: { flexShrink: 1 },
  actions: { paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
  action: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: 6 },
});
