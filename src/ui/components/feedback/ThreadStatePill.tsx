import { useTranslation } from 'react-i18next';

import type { Feedback } from '~common/api/types';
import { selectIsManager } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import type { Appearance } from '~ui/presentation/appearances';
import { Pill } from '~ui/presentation/Pill';

const STATE_APPEARANCES: Record<Feedback['state'], Appearance> = {
  open: { icon: 'clock-outline', tone: 'fair' },
  suggested: { icon: 'auto-fix', tone: 'primary' },
  resolved: { icon: 'check', tone: 'good' },
  dismissed: { icon: 'close', tone: 'muted' },
};

export function ThreadStatePill({ state }: Pick<Feedback, 'state'>) {
  const { t } = useTranslation();
  const isManager = useAppSelector(selectIsManager);
  // An occupant never sees the suggestion.
  const shownState = state === 'suggested' && !isManager ? 'open' : state;
  return <Pill label={t(`feedback.states.${shownState}`)} {...STATE_APPEARANCES[shownState]} />;
}
