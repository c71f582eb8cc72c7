import { Row } from '~ui/layouts/Row';
import { AppText } from '~ui/presentation/AppText';

interface ChartHeaderProps {
  title: string;
  detail?: string;
  isDetailEmphasized?: boolean;
}

export function ChartHeader({ title, detail, isDetailEmphasized }: ChartHeaderProps) {
  return (
    <Row justify="space-between" gap={2} wrap>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      <AppText
        variant={isDetailEmphasized ? 'smallLabel' : 'secondary'}
        color={isDetailEmphasized ? 'text' : 'muted'}
      >
        {detail}
      </AppText>
    </Row>
  );
}
