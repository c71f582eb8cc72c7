import { useTranslation } from 'react-i18next';

import { joinDetails } from '~common/format/joinDetails';
import { selectSpaceById } from '~features/Site/siteSelectors';

import { useAppSelector } from './useAppSelector';

/** Returns `3F · Board room`. A thread can outlive its space. */
export function useSpaceLabel(spaceId: string): string {
  const { t } = useTranslation();
  return useAppSelector(state => {
    const space = selectSpaceById(state, spaceId);
    return space ? joinDetails(space.floor, space.name) : t('feedback.deletedSpace');
  });
}
