import { fireEvent, screen } from '@testing-library/react-native';

import { createFailure } from '~dev/fakes/fakeApi';

import { pressByRole, renderControl, runAndFlush } from '../../../support/renderControl';

jest.useFakeTimers();

const OFFLINE_UNIT = { unavailableReason: 'controller_offline' };

const listResults = () => screen.getAllByRole('listitem').map(row => row.props['aria-label']);

async function turnSiteOff() {
  await pressByRole('button', 'All off');
  await pressByRole('button', 'Turn off');
}

describe('whole-site power', () => {
  it('asks for confirmation with the unit count', async () => {
    await renderControl([{}, {}, OFFLINE_UNIT]);
    await pressByRole('button', 'All off');
    expect(screen.getByText('Turn off all 3 units?')).toBeOnTheScreen();
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    const server = await renderControl([{}]);
    await pressByRole('button', 'All on');
    await pressByRole('button', 'Cancel');
    expect(server.getSentBodies()).toEqual([]);
  });
});

describe('multi-selection', () => {
  it('sends only to the selected units', async () => {
    const server = await renderControl([{}, {}, {}]);
    await pressByRole('button', 'Select');
    await pressByRole('checkbox', /^AC 1,/);
    await pressByRole('checkbox', /^AC 3,/);

    await pressByRole('button', 'All off (2)');

    expect(server.getSentBodies()).toEqual([
      { unitIds: ['unit-1', 'unit-3'], action: 'power', power: false },
    ]);
  });

  it('limits "Select all" to the search results', async () => {
    await renderControl([{}, { spaceId: 'space-2' }, { spaceId: 'space-2' }]);
    await pressByRole('button', 'Select');
    fireEvent.changeText(screen.getByLabelText('Search units'), '2F');

    await pressByRole('checkbox', /Select all/);

    expect(screen.getByText('2 of 3 selected')).toBeOnTheScreen();
  });

  it('asks for confirmation when the whole site is selected', async () => {
    await renderControl([{}, {}]);
    await pressByRole('button', 'Select');
    await pressByRole('checkbox', /Select all/);

    await pressByRole('button', 'All on (2)');

    expect(screen.getByText('Turn on all 2 units?')).toBeOnTheScreen();
  });

  it('disables the actions while nothing is selected', async () => {
    await renderControl([{}]);
    await pressByRole('button', 'Select');
    expect(screen.getByRole('button', { name: 'All off' })).toBeDisabled();
  });
});

describe('the result sheet', () => {
  async function endWithMixedResults() {
    const server = await renderControl([{}, OFFLINE_UNIT, {}]);
    await turnSiteOff();
    await runAndFlush(() => {
      server.endCommand('command-1', 'ok');
      server.endCommand('command-2', 'timeout');
    });
    return server;
  }

  it('counts the units as they confirm', async () => {
    const server = await renderControl([{}, {}]);
    await turnSiteOff();
    await runAndFlush(() => server.endCommand('command-1'));
    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  });

  it('sums up the outcomes in its title', async () => {
    await endWithMixedResults();
    expect(screen.getByText('1 turned off, 1 failed, 1 skipped')).toBeOnTheScreen();
  });

  it('lists the problems first, each with its reason', async () => {
    await endWithMixedResults();
    expect(listResults()).toEqual([
      'AC 3, Failed, 1F · No response.',
      'AC 2, Skipped, 1F · Offline',
      'AC 1, Off, 1F · Room 1',
    ]);
  });

  it('retries only the failed units', async () => {
    const server = await endWithMixedResults();
    await pressByRole('button', 'Retry failed');
    expect(server.getSentBodies()[1].unitIds).toEqual(['unit-3']);
  });

  it('keeps the other results after a retry', async () => {
    const server = await endWithMixedResults();
    await pressByRole('button', 'Retry failed');
    await runAndFlush(() => server.endPendingCommands());
    expect(screen.getByText('2 turned off, 1 skipped')).toBeOnTheScreen();
  });

  it('shows a timed-out request as unconfirmed, not as failed', async () => {
    const { services } = await renderControl([{}]);
    services.api.setHandler('POST /commands', () => createFailure('offline'));
    await turnSiteOff();
    expect(listResults()).toEqual([
      'AC 1, Unconfirmed, 1F · Connection lost. It may have changed.',
    ]);
  });
});
