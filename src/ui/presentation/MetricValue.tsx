import { MISSING_VALUE } from '~common/format/numbers';
import type { ForegroundColor } from '~common/theme/palettes';
import { Row } from '~ui/layouts/Row';

import { AppText } from './AppText';

interface MetricValueProps {
  value: string;
  unit?: string;
  size?: 'value' | 'smallValue';
  color?: ForegroundColor;
}

/** A number followed by its smaller unit. A missing value has no unit. */
export function MetricValue({ value, unit, size = 'value', color }: MetricValueProps) {
  return (
    <Row gap={3} align="baseline" wrap>
      <AppText variant={size} color={color}>
        {value}
      </AppText>
      {unit && value !== MISSING_VALUE && (
        <AppText variant={size === 'value' ? 'secondary' : 'caption'} color="muted">
          {unit}
        </AppText>
      )}
    </Row>
  );
}
