import { z } from 'zod';

import type { ListQuery } from '../../db/paging.js';
import type { PageState } from './pageState.js';

export const MAX_SEARCH_LENGTH = 100;

const pageNumberSchema = z.coerce.number().int().min(1).catch(1);

export function getListQuery({ query }: PageState): ListQuery {
  return {
    search: (query.get('q') ?? '').trim().slice(0, MAX_SEARCH_LENGTH),
    pageNumber: pageNumberSchema.parse(query.get('page')),
  };
}
