import type { NotificationTarget } from '~common/api/types';
import type { Destination } from '~common/navigation/routes';

/** Returns null for a manager's screen when the account is no longer a manager. */
export function getDestination(target: NotificationTarget, isManager: boolean): Destination | null {
  switch (target.screen) {
    case 'thread':
      return { name: 'FeedbackThread', params: { feedbackId: target.feedbackId } };
    case 'space':
      return { name: 'SpaceDetail', params: { spaceId: target.spaceId } };
    case 'devices':
      return isManager ? { name: 'DeviceList', params: { filter: target.filter } } : null;
    case 'control':
      return isManager ? { name: 'Tabs', params: { screen: 'Control' } } : null;
  }
}
