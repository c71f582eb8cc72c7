import { useTranslation } from 'react-i18next';

import { SiteEmptyState } from './SiteEmptyState';

export function NoSpacesState() {
  const { t } = useTranslation();
  return (
    <SiteEmptyState
      icon="floor-plan"
      title={t('monitoring.noSpaces.title')}
      message={t('monitoring.noSpaces.message')}
    />
  );
}
