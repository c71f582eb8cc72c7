import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinDetails } from '~common/format/joinDetails';
import { formatDegrees, formatTemperature } from '~common/format/numbers';
import { getTintColor } from '~common/theme/colorMixing';
import { radius, sizes } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { getMetricValue } from '~features/Monitoring/airQuality';
import { useSpace } from '~ui/hooks/useSpace';
import { Row } from '~ui/layouts/Row';
import { BAND_APPEARANCES } from '~ui/presentation/appearances';
import { AppText } from '~ui/presentation/AppText';
import { Icon } from '~ui/presentation/Icon';
import { Touchable } from '~ui/presentation/Touchable';

export function SpaceTile({ spaceId }: { spaceId: string }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { space, isLive } = useSpace(spaceId);
  if (!space) return null;

  const band = isLive ? space.airQuality : null;
  const tempC = isLive ? getMetricValue(space, 'tempC') : null;
  const tone = band ?? 'muted';

  return (
    <Touchable
      aria-label={joinDetails(
        space.name,
        tempC === null ? t('common.noValue') : formatTemperature(tempC),
        band && t(`common.bands.${band}`)
      )}
      onPress={() => navigation.navigate('SpaceDetail', { spaceId })}
      style={[styles.tile, { backgroundColor: getTintColor(colors, tone) }]}
    >
      <AppText variant="caption" numberOfLines={1} style={styles.name}>
        {space.name}
      </AppText>
      <Row gap={2}>
        {band && band !== 'good' && (
          <Icon name={BAND_APPEARANCES[band].icon} color={tone} size={13} />
        )}
        <AppText variant="smallLabel" color={tone}>
          {formatDegrees(tempC)}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: 3,
    borderRadius: radius.tile,
  },
  name: { maxWidth: '100%', fontSize: 11 },
});
