import type { NavigatorScreenParams } from '@react-navigation/native';

export type ChartTabParams = {
  ChartOverview: undefined;
  ChartTasks: undefined;
  ChartDiagnoses: undefined;
  ChartMedications: undefined;
  ChartNotes: undefined;
};

export type ChartingRouteParams = {
  MyVisits: undefined;
  VisitDetail:
    | { visitId: string }
    | ({ visitId: string } & NavigatorScreenParams<ChartTabParams>);
  SignOff: { visitId: string };
};
