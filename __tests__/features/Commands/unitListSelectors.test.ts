import { selectUnitStatus } from '~features/Commands/commandSelectors';
import { selectListedUnits } from '~features/Commands/unitListSelectors';

import { EVENT_BATCH_MS, startCommandStore } from '../../support/startCommandStore';

jest.useFakeTimers();

describe('the unit list', () => {
  it('sorts AC 2 before AC 10', async () => {
    const { store } = await startCommandStore([{ name: 'AC 10' }, { name: 'AC 2' }]);
    expect(selectListedUnits(store.getState()).map(unit => unit.name)).toEqual(['AC 2', 'AC 10']);
  });

  it.each([
    ['the list', selectListedUnits],
    ["another unit's status", state => selectUnitStatus(state, 'unit-2')],
  ])('keeps %s identical after a unit event', async (_, selector) => {
    const { server, store } = await startCommandStore([{}, {}]);
    const previousResult = selector(store.getState());

    server.updateUnit('unit-1', { power: false });
    await jest.advanceTimersByTimeAsync(EVENT_BATCH_MS);

    expect(selector(store.getState())).toBe(previousResult);
  });
});
