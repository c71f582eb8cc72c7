import type { RequestHandler } from 'express';
import type { VNode } from 'preact';

import type { ListQuery } from '../../db/paging.js';
import { getListQuery } from '../http/listQuery.js';
import { getPageState, requireSite } from '../http/pageState.js';
import { sendPage } from '../http/sendPage.js';

/** Serves one page of a site's list, for the search and page number in the URL. */
export function createListHandler(
  renderList: (siteId: string, query: ListQuery) => VNode
): RequestHandler {
  return (_request, response) => {
    const page = getPageState(response);
    sendPage(response, renderList(requireSite(page).id, getListQuery(page)));
  };
}
