import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AnnouncementsParams } from './announcements-params';
import type { AuthParams } from './auth-params';
import type { CenterParams } from './center-params';
import type { DeskParams } from './desk-params';
import type { ImportsParams } from './imports-params';
import type { KidsParams } from './kids-params';
import type { MessagingParams } from './messaging-params';
import type { RosterParams } from './roster-params';
import type { ScheduleParams } from './schedule-params';
import type { SettingsParams } from './settings-params';
import type { StaffParams } from './staff-params';
import type { TeamParams } from './team-params';

export type ParentTabParams = {
  Kids: undefined;
  Messages: undefined;
  Announcements: undefined;
  Schedule: undefined;
};

export type StaffTabParams = {
  Today: undefined;
  Inbox: undefined;
  Desk: undefined;
  Team: undefined;
  More: undefined;
};

type TabsParams = {
  ParentTabs: NavigatorScreenParams<ParentTabParams> | undefined;
  StaffTabs: NavigatorScreenParams<StaffTabParams> | undefined;
};

export type RootStackParams = TabsParams &
  AnnouncementsParams &
  AuthParams &
  CenterParams &
  DeskParams &
  ImportsParams &
  KidsParams &
  MessagingParams &
  RosterParams &
  ScheduleParams &
  SettingsParams &
  StaffParams &
  TeamParams;

export type RootScreenProps<RouteName extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
