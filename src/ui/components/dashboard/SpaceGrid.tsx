import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '~common/theme/tokens';
import { selectFloorsFromTop } from '~features/Monitoring/spaceSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useColumnCount } from '~ui/hooks/useColumnCount';
import { Grid } from '~ui/layouts/Grid';
import { Row } from '~ui/layouts/Row';
import { AppText } from '~ui/presentation/AppText';

import { SpaceTile } from './SpaceTile';

const WIDTH_PER_COLUMN = 90;
const TILE_GAP = 6;
const FLOOR_LABEL_WIDTHS = { short: 26, long: 52 };
const MAX_SHORT_LABEL_LENGTH = 3;

/** Balances the rows: four tiles where three fit become two rows of two. */
function balanceColumnCount(tileCount: number, maxColumnCount: number): number {
  const rowCount = Math.ceil(tileCount / maxColumnCount);
  return Math.ceil(tileCount / rowCount);
}

export function SpaceGrid() {
  const { t } = useTranslation();
  const floors = useAppSelector(selectFloorsFromTop);
  const maxTileCount = Math.max(...floors.map(({ items }) => items.length));
  const columnCount = balanceColumnCount(maxTileCount, useColumnCount(WIDTH_PER_COLUMN));
  const hasLongLabel = floors.some(({ floor }) => floor.length > MAX_SHORT_LABEL_LENGTH);
  const labelWidth = FLOOR_LABEL_WIDTHS[hasLongLabel ? 'long' : 'short'];

  return (
    <View style={{ gap: columnCount < maxTileCount ? spacing.card : TILE_GAP }}>
      <AppText variant="secondary" color="muted">
        {t('monitoring.dashboard.spaceGrid')}
      </AppText>
      {floors.map(({ floor, items }) => (
        <Row key={floor} align="flex-start" gap={spacing.xs}>
          <View style={[styles.floor, { width: labelWidth }]}>
            <AppText
              variant="secondary"
              color="muted"
              numberOfLines={2}
              maxFontSizeMultiplier={1.1}
            >
              {floor}
            </AppText>
          </View>
          <Grid columnCount={columnCount} gap={TILE_GAP} style={styles.tiles}>
            {items.map(({ id }) => (
              <SpaceTile key={id} spaceId={id} />
            ))}
          </Grid>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  floor: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  tiles: { flex: 1 },
});
