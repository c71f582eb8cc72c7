import { selectIsSpaceLive } from '~features/Monitoring/spaceSelectors';
import { selectSpaceById } from '~features/Site/siteSelectors';

import { useAppSelector } from './useAppSelector';

/** Selects one space, and whether its latest reading is current. */
export function useSpace(spaceId: string) {
  const space = useAppSelector(state => selectSpaceById(state, spaceId));
  const isLive = useAppSelector(state => selectIsSpaceLive(state, spaceId));
  return { space, isLive };
}
