import type { NavigatorScreenParams } from '@react-navigation/native';

import type { FeedbackKind, Metric } from '~common/api/types';

export type DeviceFilter = 'fault' | 'offline';

export const THREAD_FILTERS = ['all', 'open', 'resolved', 'dismissed'] as const;
export type ThreadFilter = (typeof THREAD_FILTERS)[number];

export type RankedMetric = Extract<Metric, 'tempC' | 'humidityPct' | 'co2Ppm' | 'pm25'>;

export type TabParams = {
  Dashboard: undefined;
  Spaces: { floor?: string; needsAttention?: boolean } | undefined;
  FeedbackList: { filter?: ThreadFilter } | undefined;
  Control: { filter?: 'running' } | undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SpaceDetail: { spaceId: string; metric?: Metric };
  SpaceRanking: { metric: RankedMetric };
  DeviceList: { filter: DeviceFilter };
  UnitDetail: { unitId: string };
  PresetTargets: { presetId: string };
  ComposeFeedback: { spaceId?: string; kind?: FeedbackKind } | undefined;
  FeedbackThread: { feedbackId: string };
  PhotoViewer: { feedbackId: string };
};

export type Destination = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];
