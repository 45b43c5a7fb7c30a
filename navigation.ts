import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParameters = {
  Permission: undefined;
  Tuner: undefined;
  Settings: undefined;
  Guide: undefined;
  Snapshots: undefined;
  SnapshotDetail: { snapshotId: string };
  SnapshotComparison: { snapshotIds: [string, string] };
};

export type ScreenProps<RouteName extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, RouteName>;
