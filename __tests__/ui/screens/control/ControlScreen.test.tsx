import { fireEvent, screen } from '@testing-library/react-native';

import { createDevice } from '~dev/factories';

import { pressByRole, renderControl, runAndFlush } from '../../../support/renderControl';

jest.useFakeTimers();

const getPowerSwitch = () => screen.getByRole('switch', { name: 'AC 1 power' });
const listSwitchNames = () =>
  screen.queryAllByRole('switch').map(node => node.props.accessibilityLabel);
const searchUnits = query => fireEvent.changeText(screen.getByLabelText('Search units'), query);

describe('the unit list', () => {
  it("shows a running unit's mode, setpoint and fan speed", async () => {
    await renderControl([{ setpointC: 23.5, fan: 'high' }]);
    expect(screen.getByText('Cool · 23.5 °C · High fan')).toBeOnTheScreen();
  });

  it('groups the units by space, lowest floor first', async () => {
    await renderControl([{ spaceId: 'space-10' }, { spaceId: 'space-2' }]);
    const [first, second] = screen.getAllByRole('heading', { name: /Room/ });
    expect(first).toHaveTextContent('2F · Room 2');
    expect(second).toHaveTextContent('10F · Room 10');
  });

  it('counts only reachable units as running', async () => {
    await renderControl([{}, { power: false }, { unavailableReason: 'controller_offline' }]);
    expect(screen.getByText('1 of 3 running')).toBeOnTheScreen();
  });

  it('mounts only the first rows of 1,000 units', async () => {
    await renderControl(Array(1000).fill({}));
    expect(listSwitchNames().length).toBeLessThan(50);
  });

  it.each(['ac 2', 'room 2', '2F'])('finds a unit by the query "%s"', async query => {
    await renderControl([{}, { spaceId: 'space-2' }]);
    searchUnits(query);
    expect(listSwitchNames()).toEqual(['AC 2 power']);
  });

  it('offers every unit again after a search without results', async () => {
    await renderControl([{}]);
    searchUnits('boiler');
    await pressByRole('button', 'Show all units');
    expect(listSwitchNames()).toEqual(['AC 1 power']);
  });

  it("applies the dashboard's running filter", async () => {
    await renderControl([{ power: false }, {}], { params: { filter: 'running' } });
    expect(listSwitchNames()).toEqual(['AC 2 power']);
  });

  it('explains a site without units', async () => {
    await renderControl([]);
    expect(screen.getByText('No air conditioners yet')).toBeOnTheScreen();
  });

  it.each([
    ['controller_fault', { status: 'fault', faultCode: 'E5' }, 'Fault E5'],
    ['controller_offline', { status: 'offline' }, /^Offline since \d\d:\d\d$/],
    ['hub_offline', {}, 'Hub offline'],
  ])('gives the reason %s', async (unavailableReason, controller, text) => {
    const devices = [createDevice({ id: 'controller-1', kind: 'controller', ...controller })];
    await renderControl([{ unavailableReason }], { devices });
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('disables the switch of an unavailable unit', async () => {
    await renderControl([{ unavailableReason: 'hub_offline' }]);
    expect(getPowerSwitch()).toBeDisabled();
  });

  it('disables every control offline', async () => {
    const { services } = await renderControl([{}]);

    await runAndFlush(() => services.socket.setServerUp(false));

    const buttons = screen.getAllByRole('button', { name: /^(All on|All off|Select|Summer,.*)$/ });
    expect(buttons).toHaveLength(4);
    [...buttons, getPowerSwitch()].forEach(control => expect(control).toBeDisabled());
  });
});

describe('the power switch', () => {
  async function switchOn() {
    const server = await renderControl([{ power: false }]);
    await pressByRole('switch', 'AC 1 power');
    return server;
  }

  it('sends a power command', async () => {
    const server = await switchOn();
    expect(server.getSentBodies()).toEqual([{ unitIds: ['unit-1'], action: 'power', power: true }]);
  });

  it('shows the unit as pending', async () => {
    await switchOn();
    expect(screen.getByText('Turning on…')).toBeOnTheScreen();
  });

  it('shows the confirmation', async () => {
    const server = await switchOn();
    await runAndFlush(() => server.endPendingCommands());
    const name = 'AC 1, Cool · 24 °C · Auto fan, Confirmed';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('returns to off after a timeout', async () => {
    const server = await switchOn();
    await runAndFlush(() => server.endPendingCommands('timeout'));
    expect(screen.getByText('No response. Still off.')).toBeOnTheScreen();
    expect(getPowerSwitch()).not.toBeChecked();
  });

  it('sends the same command on Retry', async () => {
    const server = await switchOn();
    await runAndFlush(() => server.endPendingCommands('timeout'));

    await pressByRole('button', 'Retry AC 1');

    const [firstBody, retryBody] = server.getSentBodies();
    expect(retryBody).toEqual(firstBody);
  });

  it("retries a schedule's failed command from the log", async () => {
    const server = await renderControl([{}]);
    await runAndFlush(() => {
      server.startCommand('unit-1', { action: 'power', power: false });
      server.endPendingCommands('timeout');
    });

    await pressByRole('button', 'Retry AC 1');

    expect(server.getSentBodies()).toEqual([
      { unitIds: ['unit-1'], action: 'power', power: false },
    ]);
  });
});
