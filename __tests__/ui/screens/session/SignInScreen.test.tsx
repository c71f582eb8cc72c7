import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { OFFLINE_RESULT } from '~common/api/apiResult';
import { createFailure } from '~dev/fakes/fakeApi';
import { createFakeServices } from '~dev/fakes/fakeServices';

import { launchApp } from '../../../support/renderApp';

jest.useFakeTimers();

const pressButton = name => userEvent.press(screen.getByRole('button', { name }));

async function submitEmail(services, email = 'manager@example.com') {
  await launchApp(services);
  await userEvent.paste(await screen.findByLabelText('Work e-mail'), email);
  await pressButton('Send code');
}

async function enterCode(code) {
  // userEvent would go on to blur the field, which the last digit has already unmounted.
  await fireEventAsync.changeText(await screen.findByLabelText('Six-digit code'), code);
}

describe('the e-mail step', () => {
  it('requests a code for the normalized address in the current language', async () => {
    const services = createFakeServices();

    await submitEmail(services, ' Manager@Example.com ');

    expect(services.api.getRequests('POST /auth/code')).toEqual([
      { body: { email: 'manager@example.com', locale: 'en' } },
    ]);
  });

  it.each([
    ['', 'Enter your e-mail address.'],
    ['manager@', "That doesn't look like an e-mail address."],
  ])('refuses the address "%s" without a request', async (email, expectedMessage) => {
    const services = createFakeServices();

    await submitEmail(services, email);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.api.getRequests('POST /auth/code')).toEqual([]);
  });

  it('says how long to wait when rate limited', async () => {
    const services = createFakeServices();
    services.api.setHandler('POST /auth/code', () =>
      createFailure('rate_limited', { status: 429, retryAfterSeconds: 250 })
    );

    await submitEmail(services);

    expect(screen.getByText('Too many attempts. Try again in 5 min.')).toBeOnTheScreen();
  });

  it('keeps the address when the server cannot be reached', async () => {
    const services = createFakeServices();
    services.api.setHandler('POST /auth/code', () => OFFLINE_RESULT);

    await submitEmail(services);

    expect(screen.getByText(/can't be reached/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('manager@example.com');
  });
});

describe('the code step', () => {
  it('signs in when the sixth digit is entered', async () => {
    await submitEmail(createFakeServices());

    await enterCode('123456');

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  });

  it('refuses an incomplete code without a request', async () => {
    const services = createFakeServices();
    await submitEmail(services);

    await enterCode('123');
    await pressButton('Sign in');

    expect(screen.getByText('Enter all six digits.')).toBeOnTheScreen();
    expect(services.api.getRequests('POST /auth/verify')).toEqual([]);
  });

  it('explains and clears a wrong code', async () => {
    const services = createFakeServices();
    services.api.setHandler('POST /auth/verify', () => createFailure('invalid_code'));
    await submitEmail(services);

    await enterCode('000000');

    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  it('tells a deleted account to contact the provider', async () => {
    const services = createFakeServices();
    services.api.setHandler('POST /auth/verify', () =>
      createFailure('account_unavailable', { status: 403 })
    );
    await submitEmail(services);

    await enterCode('123456');

    expect(await screen.findByText('Contact your provider to register')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('does not offer a new code at first', async () => {
    await submitEmail(createFakeServices());

    expect(screen.getByText(/Send a new code in \d+ s/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Send a new code/ })).toBeNull();
  });

  it('sends a new code on request after 30 seconds', async () => {
    const services = createFakeServices();
    await submitEmail(services);
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await pressButton('Send a new code');

    expect(services.api.getRequests('POST /auth/code')).toHaveLength(2);
    expect(screen.getByText(/We sent a new code/)).toBeOnTheScreen();
  });

  it('returns to the e-mail step with the address kept', async () => {
    await submitEmail(createFakeServices());

    await pressButton('Back');

    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('manager@example.com');
  });
});
