import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPreset, createSpace, createUnit, createUser } from '~dev/factories';
import { createFailure, createSuccess } from '~dev/fakes/fakeApi';
import { createFakeServices } from '~dev/fakes/fakeServices';

import { renderApp } from '../../../support/renderApp';

const STATUS_ENDPOINT = 'GET /spaces/{id}/auto-mode';
const SWITCH_ENDPOINT = 'PUT /spaces/{id}/auto-mode';
const ENABLED = { autoMode: true, presetId: 'preset-1' };
const OCCUPANT = createUser({ role: 'occupant' });
const ACTIVE = {
  state: 'active',
  reason: {
    targetC: 23.5,
    hotPersonCount: 2,
    coldPersonCount: 0,
    humidity: 'humid',
    roomOffsetC: 0,
  },
  pausedUnits: [],
  presetAdvice: null,
};
const MANUAL_PAUSE = { cause: 'manual_change', until: '2027-07-14T07:20:00.000Z' };

async function renderSpace({
  space: overrides = ENABLED,
  status = createSuccess(ACTIVE),
  ...site
} = {}) {
  const space = createSpace({ units: [createUnit()], ...overrides });
  const services = createFakeServices({ spaces: [space], ...site });
  services.api.setHandler(STATUS_ENDPOINT, () => status);
  services.api.setHandler(SWITCH_ENDPOINT, ({ body: { enabled, presetId = space.presetId } }) =>
    createSuccess({ ...space, autoMode: enabled, presetId })
  );
  await renderApp(services, { name: 'SpaceDetail', params: { spaceId: space.id } });
  return services;
}

const getSwitch = () => screen.getByRole('switch', { name: 'Auto mode' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('auto mode status', () => {
  it('shows an occupant the target and its reason', async () => {
    await renderSpace({ me: OCCUPANT });
    expect(await screen.findByText('Aiming for 23.5 °C')).toBeOnTheScreen();
    expect(screen.getByText('2 people felt hot, and the air is humid')).toBeOnTheScreen();
  });

  it.each([
    [MANUAL_PAUSE, 'Paused until 16:20 after a manual change'],
    [{ cause: 'sensor_offline' }, 'Paused: the sensor is offline'],
  ])('shows the pause %j as "%s"', async (pause, expected) => {
    await renderSpace({ status: createSuccess({ state: 'paused', pause }) });
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('shows the pause of one unit while another is active', async () => {
    const pausedUnits = [{ unitId: 'unit-1', pause: MANUAL_PAUSE }];
    await renderSpace({ status: createSuccess({ ...ACTIVE, pausedUnits }) });
    expect(await screen.findByText('Paused until 16:20 after a manual change')).toBeOnTheScreen();
  });

  it('advises a manager to move the preset', async () => {
    await renderSpace({ status: createSuccess({ ...ACTIVE, presetAdvice: 'lower' }) });
    expect(await screen.findByText('The preset may be too warm')).toBeOnTheScreen();
  });

  it('gives an occupant neither the advice nor the switch', async () => {
    await renderSpace({
      me: OCCUPANT,
      status: createSuccess({ ...ACTIVE, presetAdvice: 'lower' }),
    });
    await screen.findByText('Aiming for 23.5 °C');
    expect(screen.queryByText('The preset may be too warm')).toBeNull();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('loads the status again when a unit changes', async () => {
    const { api, socket } = await renderSpace();
    await screen.findByText('Aiming for 23.5 °C');
    api.setHandler(STATUS_ENDPOINT, () => createSuccess({ state: 'paused', pause: MANUAL_PAUSE }));
    act(() => socket.emit('unit', createUnit({ setpointC: 26 })));
    expect(await screen.findByText('Paused until 16:20 after a manual change')).toBeOnTheScreen();
  });

  it('loads the status on Retry after a failure', async () => {
    const { api } = await renderSpace({ status: createFailure('internal_error') });
    await screen.findByText("Couldn't load its status");
    api.setHandler(STATUS_ENDPOINT, () => createSuccess(ACTIVE));
    fireEvent.press(screen.getAllByRole('button', { name: 'Retry' }).at(-1));
    expect(await screen.findByText('Aiming for 23.5 °C')).toBeOnTheScreen();
  });
});

describe('auto mode switch', () => {
  it("turns auto mode on with the space's preset", async () => {
    await renderSpace({ space: { presetId: 'preset-1' } });
    fireEvent.press(getSwitch());
    expect(await screen.findByText('Aiming for 23.5 °C')).toBeOnTheScreen();
  });

  it('asks for a preset when the space has none', async () => {
    const { api } = await renderSpace({ space: {} });
    fireEvent.press(getSwitch());
    fireEvent.press(await screen.findByRole('radio', { name: /Summer/ }));
    await screen.findByText('Based on Summer');
    expect(api.getRequests(SWITCH_ENDPOINT)).toMatchObject([
      { body: { enabled: true, presetId: 'preset-1' } },
    ]);
  });

  it('explains that a preset is needed when none cools or heats', async () => {
    const presets = [createPreset({ mode: 'dry' })];
    const { api } = await renderSpace({ space: { presetId: 'preset-1' }, presets });
    api.setHandler(SWITCH_ENDPOINT, () => createFailure('preset_required'));
    fireEvent.press(getSwitch());
    expect(await screen.findByText('No cooling or heating preset')).toBeOnTheScreen();
  });

  it('returns to its position and says so when the change fails', async () => {
    const { api } = await renderSpace();
    api.setHandler(SWITCH_ENDPOINT, () => createFailure('internal_error'));
    fireEvent.press(getSwitch());
    expect(
      await screen.findByText(/^Not changed\. The server ran into a problem/)
    ).toBeOnTheScreen();
    expect(getSwitch()).toBeChecked();
  });

  it('is disabled while offline', async () => {
    const { network } = await renderSpace();
    await screen.findByText('Aiming for 23.5 °C');
    await act(async () => network.emit(false));
    expect(getSwitch()).toBeDisabled();
  });
});
