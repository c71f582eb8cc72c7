import { useTranslation } from 'react-i18next';

import type { CommandLog } from '~common/api/types';
import { formatLogChange, formatLogSource } from '~features/Commands/changeLogText';
import { formatProblem } from '~features/Commands/outcomeText';
import { getCommandOutcome, getOutcomeCategory } from '~features/Commands/outcomes';
import { selectMe } from '~features/Site/siteSelectors';
import { OUTCOME_APPEARANCES } from '~ui/components/control/controlAppearances';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useTimestampFormat } from '~ui/hooks/useTimestampFormat';
import type { Appearance } from '~ui/presentation/appearances';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';
import { Pill } from '~ui/presentation/Pill';

const SOURCE_APPEARANCES: Record<CommandLog['source'], Appearance> = {
  user: { icon: 'account-outline', tone: 'muted' },
  suggestion: { icon: 'lightbulb-on-outline', tone: 'dry' },
  auto: { icon: 'auto-fix', tone: 'primary' },
  schedule: { icon: 'calendar-clock', tone: 'muted' },
  external: { icon: 'remote', tone: 'muted' },
};

export function ChangeLogRow({ entry }: { entry: CommandLog }) {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormat();
  const userId = useAppSelector(state => selectMe(state)?.id);
  const outcome = getCommandOutcome(entry);
  const category = getOutcomeCategory(outcome);

  const lines = [formatLogSource(t, entry, userId)];
  if (category === 'failed' || category === 'skipped') lines.push(formatProblem(t, outcome));

  return (
    <ListRow
      accessible
      role="listitem"
      leading={<IconCircle {...SOURCE_APPEARANCES[entry.source]} />}
      title={formatLogChange(t, entry)}
      timestamp={formatTimestamp(entry.at)}
      subtitle={lines.join('\n')}
      trailing={
        category !== 'ok' && (
          <Pill {...OUTCOME_APPEARANCES[category]} label={t(`control.outcomes.${category}`)} />
        )
      }
    />
  );
}
