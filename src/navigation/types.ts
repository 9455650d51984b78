import type { PairingCredentials } from '@pipit/domain/pairingUri';
import type { Coordinate } from '@pipit/domain/types/common';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

/** A route with a watchId is closed when the user loses access to that watch. */
type WatchParams = { watchId: string };

export type TabParamList = {
  Watches: undefined;
  Alerts: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignInCode: { email: string };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** The params come from a pipit://pair link. */
  PairWatch: PairingCredentials | undefined;
  /** claimId is the id of the pending watch document. */
  PairingProgress: { claimId: string };
  PhoneNumber: undefined;
  DeleteAccount: undefined;

  MapHome: WatchParams;
  TrackReplay: WatchParams;
  GeofenceList: WatchParams;
  GeofenceEditor: WatchParams & { geofenceId?: string; center?: Coordinate };
  Messages: WatchParams;
  AlertDetail: WatchParams & { alertId: string };
  SosDetail: WatchParams & { alertId: string };

  WatchSettings: WatchParams;
  WatchProfile: WatchParams;
  InviteGuardian: WatchParams;
  FamilyActivity: WatchParams;
  SchoolMode: WatchParams;
  AllowedCallers: WatchParams;
  SosTest: WatchParams;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
