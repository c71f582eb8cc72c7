import { createRoute, type Route } from '../../http/route.js';
import type { CommandLogService } from './commandLogService.js';
import type { CommandService } from './commandService.js';
import { commandOperations } from './operations.js';

interface Dependencies {
  commands: CommandService;
  commandLog: CommandLogService;
}

export function createCommandRoutes({ commands, commandLog }: Dependencies): Route[] {
  return [
    createRoute(commandOperations.sendCommands, ({ user, body }) => ({
      results: commands.sendCommands(user.siteId, body, { source: 'user', userId: user.id }),
    })),
    createRoute(commandOperations.listCommands, ({ user, query }) =>
      commandLog.listCommands(user.siteId, query)
    ),
  ];
}
