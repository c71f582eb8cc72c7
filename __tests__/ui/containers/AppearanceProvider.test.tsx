import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { AppearanceProvider } from '~ui/containers/AppearanceProvider';
import { useReducedMotion } from '~ui/hooks/useReducedMotion';

async function renderReducedMotion(isEnabledAtLaunch) {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isEnabledAtLaunch);
  const { result } = renderHook(useReducedMotion, { wrapper: AppearanceProvider });
  await act(async () => undefined);
  return result;
}

it.each([true, false])('reports reduced motion as %s when it is so at launch', async isEnabled => {
  expect((await renderReducedMotion(isEnabled)).current).toBe(isEnabled);
});

it('reduces motion when the setting is turned on while the app runs', async () => {
  const result = await renderReducedMotion(false);
  const [, reportChange] = AccessibilityInfo.addEventListener.mock.calls.findLast(
    ([eventName]) => eventName === 'reduceMotionChanged'
  );

  act(() => reportChange(true));

  expect(result.current).toBe(true);
});
