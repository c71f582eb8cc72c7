import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button } from '~ui/presentation/Button';
import { Switch } from '~ui/presentation/Switch';
import { TextField } from '~ui/presentation/TextField';

import { renderWithStore } from '../../support/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Button', () => {
  it('calls onPress without the press event', async () => {
    const onPress = jest.fn();
    await renderWithStore(<Button label="Send" onPress={onPress} />);
    fireEvent.press(screen.getByRole('button', { name: 'Send' }), { nativeEvent: {} });
    expect(onPress).toHaveBeenCalledWith();
  });

  it('is disabled while loading', async () => {
    await renderWithStore(<Button label="Send" loading onPress={jest.fn()} />);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('Switch', () => {
  it('requests the opposite of its value', async () => {
    const onValueChange = jest.fn();
    await renderWithStore(<Switch label="Power" value onValueChange={onValueChange} />);
    fireEvent.press(screen.getByRole('switch', { name: 'Power', checked: true }));
    expect(onValueChange).toHaveBeenCalledWith(false);
  });
});

describe('TextField', () => {
  it('announces its error to a screen reader', async () => {
    await renderWithStore(<TextField label="Comment" error="Too long" />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Too long');
  });
});
