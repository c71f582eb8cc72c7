import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { selectUnitCounts } from '~features/Monitoring/equipmentSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';

/** Its own component, so that a change of the count does not render the list again. */
export function RunningCount() {
  const { t } = useTranslation();
  const { runningCount, totalCount } = useAppSelector(selectUnitCounts, shallowEqual);
  return t('control.runningCount', { runningCount, totalCount });
}
