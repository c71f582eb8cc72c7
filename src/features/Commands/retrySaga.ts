import type { PayloadAction } from '@reduxjs/toolkit';
import { call, put, select } from 'typed-redux-saga';

import { i18n } from '~common/translations/i18n';
import { callApi } from '~features/Api/callApi';

import { reportResult } from './announcementSaga';
import type { CommandChange } from './commandChange';
import { selectUnitStatus } from './commandSelectors';
import { commandRequested } from './requestsSlice';

/** A command from a schedule or another phone is known only to the log. */
function* fetchChange(commandId: string) {
  const response = yield* callApi('GET /commands', { query: { ids: commandId } });
  const entry = response.ok ? response.data.items[0] : undefined;
  if (!entry) return undefined;
  const { action, payload } = entry;
  const settings = action === 'power' ? { power: payload.power } : payload;
  return { settings } satisfies CommandChange;
}

export function* retryUnit({ payload: unitId }: PayloadAction<string>) {
  const status = yield* select(selectUnitStatus, unitId);
  const commandId = status?.outcome?.commandId;
  const change = status?.change ?? (commandId && (yield* call(fetchChange, commandId)));
  if (change) yield* put(commandRequested({ unitIds: [unitId], change }));
  else yield* reportResult('error', i18n.t('common.errors.unknown'));
}
