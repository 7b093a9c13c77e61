import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRouteParams } from './account';
import type { AlertRouteParams } from './alert';
import type { ChartingRouteParams } from './charting';
import type { ExportRouteParams } from './export';
import type { OrganisationRouteParams } from './organisation';
import type { PatientRouteParams } from './patient';
import type { ReviewRouteParams } from './review';
import type { ScheduleRouteParams } from './schedule';
import type { SyncRouteParams } from './sync';
import type { TaskRouteParams } from './task';
import type { TimesheetRouteParams } from './timesheet';

export type CaregiverTabParams = {
  Today: undefined;
  MySchedule: undefined;
  MyTasks: TaskRouteParams['TaskList'];
  Hours: undefined;
  Profile: undefined;
};

export type ManagerTabParams = {
  Dashboard: undefined;
  Schedule: undefined;
  Patients: undefined;
  More: undefined;
};

export type TabRouteParams = CaregiverTabParams & ManagerTabParams;

export type RootRouteParams = {
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
} & AccountRouteParams &
  AlertRouteParams &
  ChartingRouteParams &
  ExportRouteParams &
  OrganisationRouteParams &
  PatientRouteParams &
  ReviewRouteParams &
  ScheduleRouteParams &
  SyncRouteParams &
  TaskRouteParams &
  TimesheetRouteParams;

export type RouteDestination = {
  [Name in keyof RootRouteParams]: {
    name: Name;
    params: RootRouteParams[Name];
  };
}[keyof RootRouteParams];

export type ScreenProps<Name extends keyof RootRouteParams> =
  NativeStackScreenProps<RootRouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRouteParams {}
  }
}
