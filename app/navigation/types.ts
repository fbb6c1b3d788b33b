import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

export type AuthParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
};

/** `week` is a Monday's date. */
export type TabParamList = {
  Home: undefined;
  Schedule: { week?: string } | undefined;
  Requests: undefined;
  Report: undefined;
  ProfileTab: undefined;
  Team: { section: 'liveBoard' | 'hours' } | undefined;
  Inbox: { section: 'reports' | 'requests' } | undefined;
  More: undefined;
};

export type MainParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Profile: undefined;
  ChangePassword: undefined;

  Notifications: undefined;

  MySchedule: { week?: string } | undefined;
  ShiftDetail: { shiftId: string };
  MyRequests: undefined;
  DayOffForm: undefined;
  DayOffDetail: { dayOffId: string };
  RecordAbsence: { userId?: string; date?: string } | undefined;

  TimeEntryDetail: { entryId: string };
  /** `refusedClientId` names a refused time on this phone, which the request replaces. */
  CorrectionRequestForm:
    | {
        entryId?: string;
        refusedClientId?: string;
        venueId?: string;
        clockInAt?: string;
        clockOutAt?: string;
      }
    | undefined;
  CorrectionRequestDetail: { requestId: string };
  ManualEntryForm:
    { userId?: string; venueId?: string; date?: string; clockInAt?: string; clockOutAt?: string } | undefined;
  TimeEntryCorrection: { entryId: string };
  MyCorrectionRequests: undefined;
  TimeReview: { section: 'flagged' | 'requests' } | undefined;

  MyHours: undefined;
  EmployeeHours: { userId: string; userName: string; from: string; to: string; venueId?: string };

  Finance: { date?: string } | undefined;
  FinanceComparison: undefined;
  ReportIssue: undefined;
  ReportDetail: { reportId: string };

  ShiftTransferDetail: { transferId: string };

  Availability: undefined;
};

type AllParams = AuthParamList & TabParamList & MainParamList;

export interface ScreenProps<Name extends keyof AllParams> {
  route: RouteProp<AllParams, Name>;
}

declare global {
  namespace ReactNavigation {
    // Types useNavigation() in every component.
    interface RootParamList extends AuthParamList, MainParamList {}
  }
}
