import { Router } from 'express';
import { z } from 'zod';

import type { ConsoleServices } from '../createConsoleServices.js';
import { getListQuery } from '../http/listQuery.js';
import { getPageState, requireSite } from '../http/pageState.js';
import { sendPage } from '../http/sendPage.js';
import { CommandLogPage } from './CommandLogPage.js';

const sequenceSchema = z.coerce.number().int().positive();

export function createCommandLogRouter({ commandHistory }: ConsoleServices): Router {
  return Router().get('/', (_request, response) => {
    const page = getPageState(response);
    const log = commandHistory.listCommands(requireSite(page).id, {
      search: getListQuery(page).search,
      beforeSequence: sequenceSchema.safeParse(page.query.get('before')).data,
    });
    sendPage(response, <CommandLogPage {...log} />);
  });
}
