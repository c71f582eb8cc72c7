import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { fontAssets } from '~common/theme/fontAssets';
import {
  selectIsSessionRestored,
  selectIsSignedIn,
  selectSignOutReason,
} from '~features/Session/sessionSlice';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { AccountUnavailableScreen } from '~ui/screens/session/AccountUnavailableScreen';
import { SignInScreen } from '~ui/screens/session/SignInScreen';

import { FirstLaunchGate } from './FirstLaunchGate';
import { SignedInFlow } from './SignedInFlow';

export function RootFlow() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useAppSelector(selectIsSessionRestored);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const signOutReason = useAppSelector(selectSignOutReason);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (isSignedIn) return <SignedInFlow />;
  if (signOutReason === 'accountUnavailable') return <AccountUnavailableScreen />;
  return (
    <FirstLaunchGate>
      <SignInScreen />
    </FirstLaunchGate>
  );
}
