import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';

import type { StackParams } from '~common/navigation/routes';
import { selectIsManager } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useReducedMotion } from '~ui/hooks/useReducedMotion';
import { PresetTargetsScreen } from '~ui/screens/control/PresetTargetsScreen';
import { UnitDetailScreen } from '~ui/screens/control/UnitDetailScreen';
import { DeviceListScreen } from '~ui/screens/dashboard/DeviceListScreen';
import { SpaceRankingScreen } from '~ui/screens/dashboard/SpaceRankingScreen';
import { ComposeFeedbackScreen } from '~ui/screens/feedback/ComposeFeedbackScreen';
import { FeedbackThreadScreen } from '~ui/screens/feedback/FeedbackThreadScreen';
import { PhotoViewerScreen } from '~ui/screens/feedback/PhotoViewerScreen';
import { SpaceDetailScreen } from '~ui/screens/spaces/SpaceDetailScreen';

import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParams>();

export function StackNavigator() {
  const isManager = useAppSelector(selectIsManager);
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        ...(isMotionReduced && { animation: 'none' }),
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SpaceDetail" component={SpaceDetailScreen} />
      <Stack.Screen name="ComposeFeedback" component={ComposeFeedbackScreen} />
      <Stack.Screen
        name="FeedbackThread"
        component={FeedbackThreadScreen}
        getId={({ params }) => params.feedbackId}
      />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      {isManager && (
        <>
          <Stack.Screen name="SpaceRanking" component={SpaceRankingScreen} />
          <Stack.Screen name="DeviceList" component={DeviceListScreen} />
          <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />
          <Stack.Screen name="PresetTargets" component={PresetTargetsScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
