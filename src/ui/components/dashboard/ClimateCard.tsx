import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '~common/theme/tokens';
import { selectFloorsFromTop } from '~features/Monitoring/spaceSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { AppText } from '~ui/presentation/AppText';
import { Card } from '~ui/presentation/Card';

import { FloorTiles } from './FloorTiles';
import { SiteAverages } from './SiteAverages';

export function ClimateCard({ showsTiles }: { showsTiles: boolean }) {
  const { t } = useTranslation();
  const floors = useAppSelector(selectFloorsFromTop);

  return (
    <Card style={styles.card}>
      <SiteAverages />
      {showsTiles && (
        <>
          <AppText variant="secondary" color="muted">
            {t('monitoring.dashboard.spaceGrid')}
          </AppText>
          {floors.map(group => (
            <FloorTiles key={group.floor} {...group} />
          ))}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: spacing.screen },
});
