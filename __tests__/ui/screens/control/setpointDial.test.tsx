import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getDialPoint } from '~features/Commands/dialGeometry';
import { getRingRadius } from '~ui/components/dial/DialRing';

import {
  advanceTime,
  pressByRole,
  renderUnitDetail,
  runAndFlush,
} from '../../../support/renderControl';

jest.useFakeTimers();

const DEBOUNCE_MS = 800;
const DIAL_SIZE = 304;
const RING_RADIUS = getRingRadius(DIAL_SIZE);

const getDial = () => screen.getByRole('adjustable', { name: 'Target temperature' });
const pressPlus = () => pressByRole('button', 'Raise the temperature');
const pressMinus = () => pressByRole('button', 'Lower the temperature');
const listSentSetpoints = server => server.getSentBodies().map(body => body.setpointC);

function getTranslation(startC, endC) {
  const [start, end] = [getDialPoint(startC, RING_RADIUS), getDialPoint(endC, RING_RADIUS)];
  return { translationX: end.x - start.x, translationY: end.y - start.y };
}

function dragHandle(startC, endC, endState = State.END) {
  const translation = getTranslation(startC, endC);
  return runAndFlush(() =>
    fireGestureHandler(getByGestureTestId('dial-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      translation,
      { state: endState, ...translation },
    ])
  );
}

function tapRing(valueC) {
  const { x, y } = getDialPoint(valueC, RING_RADIUS);
  const position = { x: x + DIAL_SIZE / 2, y: y + DIAL_SIZE / 2 };
  const events = [State.BEGAN, State.ACTIVE, State.END].map(state => ({ state, ...position }));
  return runAndFlush(() => fireGestureHandler(getByGestureTestId('dial-tap'), events));
}

describe('the − and + buttons', () => {
  it('send at once when the app goes to the background', async () => {
    const server = await renderUnitDetail();
    await pressPlus();

    await runAndFlush(() => server.services.appState.emit(false));

    expect(listSentSetpoints(server)).toEqual([24.5]);
  });

  it('send one command for 26 °C after four quick taps from 24', async () => {
    const server = await renderUnitDetail();

    for (let tapIndex = 0; tapIndex < 4; tapIndex += 1) await pressPlus();
    await advanceTime(DEBOUNCE_MS);

    expect(server.getSentBodies()).toEqual([{ unitIds: ['unit-1'], action: 'set', setpointC: 26 }]);
  });

  it('keep the edited value when a unit event arrives', async () => {
    const server = await renderUnitDetail();
    await pressPlus();
    await runAndFlush(() => server.updateUnit('unit-1', { setpointC: 20 }));
    expect(getDial()).toHaveAccessibilityValue({ text: '24.5 °C' });
  });

  it('move in whole degrees on a unit whose step is 1 °C', async () => {
    await renderUnitDetail({ setpointStepC: 1 });
    await pressMinus();
    expect(getDial()).toHaveAccessibilityValue({ text: '23 °C' });
  });

  it('continue from the target of a pending command', async () => {
    const server = await renderUnitDetail();
    await pressPlus();
    await advanceTime(DEBOUNCE_MS);

    await pressPlus();
    await advanceTime(DEBOUNCE_MS);

    expect(listSentSetpoints(server)).toEqual([24.5, 25]);
  });

  it('send nothing when the taps cancel out', async () => {
    const server = await renderUnitDetail();
    await pressPlus();
    await pressMinus();
    await advanceTime(DEBOUNCE_MS);
    expect(server.getSentBodies()).toEqual([]);
  });

  it('still send when the user leaves during the debounce', async () => {
    const server = await renderUnitDetail();
    await pressPlus();
    await pressByRole('button', 'Back');
    await advanceTime(DEBOUNCE_MS);
    expect(listSentSetpoints(server)).toEqual([24.5]);
  });

  it('stop at 30 °C', async () => {
    await renderUnitDetail({ setpointC: 30 });
    expect(screen.getByRole('button', { name: 'Raise the temperature' })).toBeDisabled();
  });

  it('play a haptic effect for each step', async () => {
    const { services } = await renderUnitDetail();
    await pressPlus();
    await pressPlus();
    expect(services.haptics.playedEffects).toEqual(['selection', 'selection']);
  });
});

describe('the dial', () => {
  it("sends a finished drag at once, rounded to the unit's step", async () => {
    const server = await renderUnitDetail({ setpointStepC: 1 });
    await dragHandle(24, 21.6);
    expect(listSentSetpoints(server)).toEqual([22]);
  });

  it('sends nothing for a drag that the system cancels', async () => {
    const server = await renderUnitDetail();
    await dragHandle(24, 21, State.CANCELLED);
    await advanceTime(DEBOUNCE_MS);
    expect(server.getSentBodies()).toEqual([]);
  });

  it('moves to a tap on the ring', async () => {
    await renderUnitDetail();
    await tapRing(27);
    expect(getDial()).toHaveAccessibilityValue({ text: '27 °C' });
  });

  it('ignores a tap on the edge of the handle', async () => {
    await renderUnitDetail();
    await tapRing(24.6);
    expect(getDial()).toHaveAccessibilityValue({ text: '24 °C' });
  });

  it.each([
    ['increment', '24.5 °C'],
    ['decrement', '23.5 °C'],
  ])("follows a screen reader's %s action", async (actionName, text) => {
    await renderUnitDetail();
    fireEvent(getDial(), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(getDial()).toHaveAccessibilityValue({ text });
  });

  it('returns to the confirmed setpoint after a timeout', async () => {
    const server = await renderUnitDetail();
    await dragHandle(24, 21);
    await runAndFlush(() => server.endPendingCommands('timeout'));
    expect(getDial()).toHaveAccessibilityValue({ text: '24 °C' });
  });

  it('follows the wall remote', async () => {
    const server = await renderUnitDetail();
    await runAndFlush(() => server.updateUnit('unit-1', { setpointC: 21 }));
    expect(getDial()).toHaveAccessibilityValue({ text: '21 °C' });
  });

  it('is disabled in fan mode', async () => {
    await renderUnitDetail({ mode: 'fan' });
    expect(getDial()).toBeDisabled();
  });
});
