import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Text } from 'react-native';

import { BottomSheet } from '~ui/presentation/BottomSheet';
import { ConfirmDialog } from '~ui/presentation/ConfirmDialog';

import { renderWithStore } from '../../support/renderApp';

jest.useFakeTimers();

const renderSheet = (visible, close) => (
  <BottomSheet visible={visible} title="Results" onDismiss={close}>
    <Text>Content</Text>
  </BottomSheet>
);

const renderDialog = (visible, close) => (
  <ConfirmDialog visible={visible} title="Sure?" message="" confirmLabel="Yes" onCancel={close} />
);

function ScreenWithModal({ renderModal }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <Text>Background</Text>
      {renderModal(isOpen, () => setIsOpen(false))}
    </>
  );
}

describe.each([
  ['BottomSheet', renderSheet],
  ['ConfirmDialog', renderDialog],
])('%s', (_, renderModal) => {
  it('hides the screen from screen readers while it is open', async () => {
    await renderWithStore(<ScreenWithModal renderModal={renderModal} />);

    expect(screen.queryByText('Background')).toBeNull();
  });

  it('returns the screen to screen readers when it closes', async () => {
    await renderWithStore(<ScreenWithModal renderModal={renderModal} />);

    await act(async () => fireEvent.press(screen.getByLabelText('Cancel')));

    expect(screen.getByText('Background')).toBeOnTheScreen();
  });

  it('closes the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await renderWithStore(<ScreenWithModal renderModal={renderModal} />);

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});
