import { StyleSheet } from 'react-native';

import { spacing } from '~common/theme/tokens';
import { useIsCompactLayout } from '~ui/hooks/useIsCompactLayout';
import { Row } from '~ui/layouts/Row';

import type { Appearance } from './appearances';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { MetricValue } from './MetricValue';

interface StatCardProps extends Appearance {
  label: string;
  value: string;
  unit: string;
  detail: string;
  onPress: () => void;
}

export function StatCard({ icon, tone, label, value, unit, detail, onPress }: StatCardProps) {
  const isCompact = useIsCompactLayout();

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={6}>
        <IconCircle icon={icon} tone={tone} size={isCompact ? 22 : 28} />
        <AppText variant={isCompact ? 'caption' : 'secondary'} color="muted" style={styles.label}>
          {label}
        </AppText>
      </Row>
      <MetricValue value={value} unit={unit} />
      <AppText variant="secondary" color="muted">
        {detail}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2, paddingVertical: spacing.md },
  label: { flex: 1 },
});
