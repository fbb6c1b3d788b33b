import { createStackNavigator } from '@react-navigation/stack';

import { EmployeeHoursScreen } from '../screens/manager/employee-hours/EmployeeHoursScreen';
import { FinanceComparisonScreen } from '../screens/manager/finance/FinanceComparisonScreen';
import { TimeEntryCorrectionScreen } from '../screens/manager/entry-correction/TimeEntryCorrectionScreen';
import { FinanceScreen } from '../screens/manager/finance/FinanceScreen';
import { ManualEntryFormScreen } from '../screens/manager/manual-entry/ManualEntryFormScreen';
import { RecordAbsenceScreen } from '../screens/manager/record-absence/RecordAbsenceScreen';
import { TimeReviewScreen } from '../screens/manager/time-review/TimeReviewScreen';
import { ChangePasswordScreen } from '../screens/shared/change-password/ChangePasswordScreen';
import { CorrectionRequestDetailScreen } from '../screens/shared/correction-request/CorrectionRequestDetailScreen';
import { CorrectionRequestFormScreen } from '../screens/shared/correction-request/CorrectionRequestFormScreen';
import { MyCorrectionRequestsScreen } from '../screens/shared/correction-request/MyCorrectionRequestsScreen';
import { DayOffDetailScreen } from '../screens/shared/day-off-detail/DayOffDetailScreen';
import { NotificationsScreen } from '../screens/shared/notifications/NotificationsScreen';
import { ProfileScreen } from '../screens/shared/profile/ProfileScreen';
import { ReportDetailScreen } from '../screens/shared/report-detail/ReportDetailScreen';
import { ShiftTransferDetailScreen } from '../screens/shared/shift-transfer/ShiftTransferDetailScreen';
import { TimeEntryDetailScreen } from '../screens/shared/time-entry/TimeEntryDetailScreen';
import { AvailabilityScreen } from '../screens/staff/availability/AvailabilityScreen';
import { DayOffFormScreen } from '../screens/staff/day-off-form/DayOffFormScreen';
import { MyHoursScreen } from '../screens/staff/my-hours/MyHoursScreen';
import { MyScheduleScreen } from '../screens/staff/my-schedule/MyScheduleScreen';
import { ReportScreen } from '../screens/staff/report/ReportScreen';
import { RequestsScreen } from '../screens/staff/requests/RequestsScreen';
import { ShiftDetailScreen } from '../screens/staff/shift-detail/ShiftDetailScreen';
import { NavigationRoot, stackScreenOptions } from './NavigationRoot';
import { RoleTabs } from './RoleTabs';
import type { MainParamList } from './types';

const Stack = createStackNavigator<MainParamList>();

export function MainNavigator() {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={stackScreenOptions}>
        <Stack.Screen name="Tabs" component={RoleTabs} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="MySchedule" component={MyScheduleScreen} />
        <Stack.Screen name="ShiftDetail" component={ShiftDetailScreen} />
        <Stack.Screen name="MyRequests" component={RequestsScreen} />
        <Stack.Screen name="DayOffForm" component={DayOffFormScreen} />
        <Stack.Screen name="DayOffDetail" component={DayOffDetailScreen} />
        <Stack.Screen name="RecordAbsence" component={RecordAbsenceScreen} />
        <Stack.Screen name="TimeEntryDetail" component={TimeEntryDetailScreen} />
        <Stack.Screen name="CorrectionRequestForm" component={CorrectionRequestFormScreen} />
        <Stack.Screen name="CorrectionRequestDetail" component={CorrectionRequestDetailScreen} />
        <Stack.Screen name="ManualEntryForm" component={ManualEntryFormScreen} />
        <Stack.Screen name="TimeEntryCorrection" component={TimeEntryCorrectionScreen} />
        <Stack.Screen name="MyCorrectionRequests" component={MyCorrectionRequestsScreen} />
        <Stack.Screen name="TimeReview" component={TimeReviewScreen} />
        <Stack.Screen name="MyHours" component={MyHoursScreen} />
        <Stack.Screen name="EmployeeHours" component={EmployeeHoursScreen} />
        <Stack.Screen name="Finance" component={FinanceScreen} />
        <Stack.Screen name="FinanceComparison" component={FinanceComparisonScreen} />
        <Stack.Screen name="ReportIssue" component={ReportScreen} />
        <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
        <Stack.Screen name="ShiftTransferDetail" component={ShiftTransferDetailScreen} />
        <Stack.Screen name="Availability" component={AvailabilityScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
