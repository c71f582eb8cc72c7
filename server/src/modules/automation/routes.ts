import { createRoute, type Route } from '../../http/route.js';
import type { SpaceService } from '../sites/spaceService.js';
import type { Automation } from './createAutomation.js';
import { automationOperations } from './operations.js';

interface Dependencies {
  automation: Automation;
  spaces: SpaceService;
}

export function createAutomationRoutes({ automation, spaces }: Dependencies): Route[] {
  return [
    createRoute(automationOperations.getAutoModeStatus, ({ user, params }) =>
      automation.autoMode.getStatus(user.siteId, params.id)
    ),
    createRoute(automationOperations.setAutoMode, ({ user, params, body }) => {
      automation.autoMode.setAutoMode(user.siteId, params.id, body);
      return spaces.getSpace(user.siteId, params.id);
    }),
    createRoute(automationOperations.getNextScheduledAction, ({ user }) => ({
      nextAction: automation.schedules.findNextAction(user.siteId),
    })),
  ];
}
