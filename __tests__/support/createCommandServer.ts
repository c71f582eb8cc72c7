import { createCommandLog, createSpacesForUnits, createUnits } from '~dev/commandFactories';
import { createPreset } from '~dev/factories';
import { createSuccess } from '~dev/fakes/fakeApi';
import { createFakeServices } from '~dev/fakes/fakeServices';

const pickSettings = ({ power, mode, setpointC, fan }) => ({ power, mode, setpointC, fan });

/**
 * Creates fake services for the given units. Their API accepts commands and logs them, and the
 * test ends each command in place of the hub.
 */
export function createCommandServer(unitOverrides = [{}], site = {}) {
  const units = createUnits(unitOverrides);
  const services = createFakeServices({ spaces: createSpacesForUnits(units), ...site });
  const { api, socket } = services;
  const log = [];

  const findUnit = unitId => units.find(unit => unit.id === unitId);

  function updateUnit(unitId, changes) {
    const index = units.indexOf(findUnit(unitId));
    units[index] = { ...units[index], ...changes };
    if (socket.isConnected()) socket.emit('unit', units[index]);
  }

  function startCommand(unitId, { action, unitIds, presetId, ...settings }) {
    const unit = findUnit(unitId);
    if (unit.unavailableReason)
      return { unitId, result: 'skipped', reason: unit.unavailableReason };
    const id = `command-${log.length + 1}`;
    const previous = unit.targetState ?? pickSettings(unit);
    const presetSettings = presetId && pickSettings({ ...createPreset(), power: true });
    const payload = { ...previous, ...settings, ...presetSettings };
    log.unshift(createCommandLog({ id, unitId, action, previous, payload, result: 'pending' }));
    const lastCommand = { id, result: 'pending', errorCode: null };
    updateUnit(unitId, { state: 'pending', targetState: payload, lastCommand });
    return { unitId, result: 'pending', commandId: id };
  }

  function endCommand(id, result = 'ok', errorCode = null) {
    const index = log.findIndex(entry => entry.id === id);
    log[index] = { ...log[index], result, errorCode };
    const { unitId, payload } = log[index];
    if (findUnit(unitId).lastCommand.id !== id) return;
    updateUnit(unitId, {
      ...(result === 'ok' ? { ...payload, state: 'confirmed' } : { state: 'failed' }),
      targetState: null,
      lastCommand: { id, result, errorCode },
    });
  }

  function endPendingCommands(result = 'ok', errorCode = null) {
    const pendingEntries = log.filter(entry => entry.result === 'pending');
    pendingEntries.forEach(entry => endCommand(entry.id, result, errorCode));
  }

  const acceptCommands = ({ body }) =>
    createSuccess({ results: body.unitIds.map(unitId => startCommand(unitId, body)) });

  api.setHandler('GET /spaces', () => createSuccess(createSpacesForUnits(units)));
  api.setHandler('POST /commands', acceptCommands);
  api.setHandler('GET /commands', ({ query: { ids, unitId, limit = 20 } }) => {
    const items = log.filter(entry =>
      ids ? ids.split(',').includes(entry.id) : entry.unitId === unitId
    );
    const nextCursor = items.length > limit ? '1' : null;
    return createSuccess({ items: items.slice(0, limit), nextCursor });
  });

  return {
    services,
    log,
    updateUnit,
    startCommand,
    acceptCommands,
    endCommand,
    endPendingCommands,
    getSentBodies: () => api.getRequests('POST /commands').map(request => request.body),
  };
}
