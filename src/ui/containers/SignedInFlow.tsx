import { selectAccessKey, selectSite } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { FirstLoadScreen } from '~ui/screens/session/FirstLoadScreen';
import { NoDevicesScreen } from '~ui/screens/session/NoDevicesScreen';

import { NavigationRoot } from './NavigationRoot';
import { OfflineFrame } from './OfflineFrame';
import { StackNavigator } from './StackNavigator';

export function SignedInFlow() {
  const hubCount = useAppSelector(state => selectSite(state)?.hubIds.length);
  const accessKey = useAppSelector(selectAccessKey);

  if (hubCount === undefined) return <FirstLoadScreen />;
  return (
    <OfflineFrame>
      {hubCount === 0 ? (
        <NoDevicesScreen />
      ) : (
        // A new site or role starts on its first tab, with no screen left from the previous one.
        <NavigationRoot key={accessKey}>
          <StackNavigator />
        </NavigationRoot>
      )}
    </OfflineFrame>
  );
}
