import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import type { ScheduledAction } from '~common/api/types';
import { joinDetails } from '~common/format/joinDetails';
import { nextActionRequested, selectNextActionResult } from '~features/Automation/automationSlice';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { selectPresetById, selectSpaceById } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useNow } from '~ui/hooks/useNow';
import { useTimestampFormat } from '~ui/hooks/useTimestampFormat';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';
import { RowGroup } from '~ui/presentation/RowGroup';

import { LoadErrorRow } from './LoadErrorRow';

function ScheduledActionRow({ scheduleName, at, presetId, spaceIds }: ScheduledAction) {
  const { t } = useTranslation();
  const time = useTimestampFormat()(at);
  const preset = useAppSelector(state => (presetId ? selectPresetById(state, presetId) : null));
  const scope = useAppSelector(state => {
    if (spaceIds === null) return t('automation.schedule.allSpaces');
    const [spaceId, ...otherIds] = spaceIds;
    if (spaceId && otherIds.length === 0) return selectSpaceById(state, spaceId)?.name;
    return t('automation.schedule.spaceCount', { count: spaceIds.length });
  });

  return (
    <ListRow
      leading={<IconCircle icon="calendar-clock" tone="primary" />}
      title={
        presetId === null
          ? t('automation.schedule.nextOff', { time })
          : t('automation.schedule.nextPreset', { time, name: preset?.name ?? scheduleName })
      }
      subtitle={joinDetails(scheduleName, scope)}
    />
  );
}

/** The site's next scheduled action. It takes no room at a site without schedules. */
export function NextScheduleCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const nowMs = useNow();
  const isOffline = useAppSelector(selectIsOffline);
  const result = useAppSelector(selectNextActionResult);
  const action = result?.ok ? result.data.nextAction : null;
  const isPast = action !== null && Date.parse(action.at) <= nowMs;

  useEffect(() => {
    if (isPast && !isOffline) dispatch(nextActionRequested());
  }, [dispatch, isPast, isOffline, nowMs]);

  if (result?.ok === false && !isOffline) {
    return (
      <RowGroup>
        <LoadErrorRow
          title={t('automation.schedule.failed')}
          errorCode={result.error.code}
          onRetry={() => dispatch(nextActionRequested())}
        />
      </RowGroup>
    );
  }
  if (!action || (isPast && isOffline)) return null;
  return (
    <RowGroup>
      <ScheduledActionRow {...action} />
    </RowGroup>
  );
}
