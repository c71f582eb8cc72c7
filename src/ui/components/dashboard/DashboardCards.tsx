import { StyleSheet } from 'react-native';

import { spacing } from '~common/theme/tokens';
import { selectSpaceCount } from '~features/Monitoring/spaceSelectors';
import { HubOfflineNotice } from '~ui/components/site/HubOfflineNotice';
import { NoSpacesState } from '~ui/components/site/NoSpacesState';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useColumnCount } from '~ui/hooks/useColumnCount';
import { Grid } from '~ui/layouts/Grid';
import { Card } from '~ui/presentation/Card';

import { FaultsCard } from './FaultsCard';
import { FloorSummaries } from './FloorSummaries';
import { HighestReadingCard } from './HighestReadingCard';
import { OpenFeedbackCard } from './OpenFeedbackCard';
import { RunningUnitsCard } from './RunningUnitsCard';
import { SiteAverages } from './SiteAverages';
import { SpaceGrid } from './SpaceGrid';

const MAX_TILE_COUNT = 20;
const WIDTH_PER_COLUMN = 140;
const MAX_COLUMN_COUNT = 2;

export function DashboardCards() {
  const spaceCount = useAppSelector(selectSpaceCount);
  const columnCount = Math.min(MAX_COLUMN_COUNT, useColumnCount(WIDTH_PER_COLUMN));
  const showsTiles = spaceCount <= MAX_TILE_COUNT;

  if (spaceCount === 0) return <NoSpacesState />;
  return (
    <>
      <HubOfflineNotice />
      <Card style={styles.climate}>
        <SiteAverages />
        {showsTiles && <SpaceGrid />}
      </Card>
      <Grid columnCount={columnCount}>
        <HighestReadingCard metric="co2Ppm" />
        <HighestReadingCard metric="pm25" />
        <RunningUnitsCard />
        <FaultsCard />
      </Grid>
      <OpenFeedbackCard />
      {/* Last, so that a tall building does not push the faults off the first screen. */}
      {!showsTiles && <FloorSummaries />}
    </>
  );
}

const styles = StyleSheet.create({
  climate: { gap: spacing.sm, padding: spacing.screen },
});
