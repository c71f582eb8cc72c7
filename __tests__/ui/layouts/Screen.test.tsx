import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { OfflineFrame } from '~ui/containers/OfflineFrame';
import { Screen } from '~ui/layouts/Screen';

import { renderWithStore } from '../../support/renderApp';

jest.useFakeTimers();

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const KEYBOARD_HEIGHT = 336;

const renderScreen = props =>
  renderWithStore(
    <SafeAreaFrameContext value={FRAME}>
      <SafeAreaInsetsContext value={INSETS}>
        <OfflineFrame>
          <Screen {...props} />
        </OfflineFrame>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );

const getKeyboardView = () => screen.UNSAFE_getByType(KeyboardAvoidingView);
const getContentStyle = () => StyleSheet.flatten(getKeyboardView().props.children.props.style);

function getBottomPadding() {
  const keyboardStyle = StyleSheet.flatten(getKeyboardView().children[0].props.style);
  return keyboardStyle.paddingBottom + getContentStyle().paddingBottom;
}

const createLayoutEvent = layout => ({
  persist: () => undefined,
  nativeEvent: { layout: { ...FRAME, ...layout } },
});

async function reportLayout({ bannerHeight, tabBarHeight = 0 }) {
  const height = FRAME.height - bannerHeight - tabBarHeight;
  await act(async () => {
    fireEvent(getKeyboardView().parent, 'layout', createLayoutEvent({ y: bannerHeight }));
    fireEvent(getKeyboardView().children[0], 'layout', createLayoutEvent({ height }));
  });
}

function showKeyboard() {
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenY: FRAME.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

it('stays clear of the status bar and the home indicator', async () => {
  await renderScreen();

  expect(getContentStyle()).toMatchObject({ paddingTop: 47, paddingBottom: 34 });
});

it('leaves the bottom inset to the tab bar', async () => {
  await renderScreen({ hasTabBar: true });

  expect(getContentStyle().paddingBottom).toBe(0);
});

it('leaves the top inset to the Offline banner', async () => {
  const { services } = await renderScreen();

  await act(async () => services.network.emit(false));

  expect(getContentStyle().paddingTop).toBe(0);
});

it.each([
  ['fills the window', 0],
  ['starts below the Offline banner', 90],
])('ends at the top of the keyboard when it %s', async (_, bannerHeight) => {
  await renderScreen();
  await reportLayout({ bannerHeight });

  await showKeyboard();

  expect(getBottomPadding()).toBe(KEYBOARD_HEIGHT);
});

it('ends at the top of the keyboard between the Offline banner and the tab bar', async () => {
  const tabBarHeight = 100;
  await renderScreen({ hasTabBar: true });
  await reportLayout({ bannerHeight: 90, tabBarHeight });

  await showKeyboard();

  expect(getBottomPadding()).toBe(KEYBOARD_HEIGHT - tabBarHeight);
});
