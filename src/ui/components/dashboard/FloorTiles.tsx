import { StyleSheet } from 'react-native';

import type { FloorGroup } from '~common/format/floors';
import type { SpaceLabel } from '~features/Monitoring/spaceSelectors';
import { useEffectiveWidth } from '~ui/hooks/useIsCompactLayout';
import { Grid } from '~ui/layouts/Grid';
import { Row } from '~ui/layouts/Row';
import { AppText } from '~ui/presentation/AppText';

import { SpaceTile } from './SpaceTile';

const WIDTH_PER_COLUMN = 90;
const MAX_COLUMN_COUNT = 4;
const TILE_GAP = 6;

export function FloorTiles({ floor, items }: FloorGroup<SpaceLabel>) {
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.floor(useEffectiveWidth() / WIDTH_PER_COLUMN)
  );

  return (
    <Row gap={TILE_GAP}>
      <AppText
        variant="secondary"
        color="muted"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.floor}
      >
        {floor}
      </AppText>
      <Grid columnCount={columnCount} gap={TILE_GAP} style={styles.tiles}>
        {items.map(({ id }) => (
          <SpaceTile key={id} spaceId={id} />
        ))}
      </Grid>
    </Row>
  );
}

const styles = StyleSheet.create({
  floor: { minWidth: 24, maxWidth: 56 },
  tiles: { flex: 1 },
});
