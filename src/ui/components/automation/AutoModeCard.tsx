import { useTranslation } from 'react-i18next';

import { selectSpaceById } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Row } from '~ui/layouts/Row';
import { Pill } from '~ui/presentation/Pill';

export function AutoModeCard({ spaceId }: { spaceId: string }) {
  const { t } = useTranslation();
  const isEnabled = useAppSelector(state => selectSpaceById(state, spaceId)?.autoMode);
  if (!isEnabled) return null;

  return (
    <Row>
      <Pill icon="auto-fix" tone="primary" label={t('common.modes.auto')} />
    </Row>
  );
}
