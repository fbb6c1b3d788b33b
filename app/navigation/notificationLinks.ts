import type { Schemas } from '../api/types';
import { navigationRef } from './NavigationRoot';

const openers: Record<Schemas['NotificationRefType'], (refId: string) => void> = {
  scheduleWeek: (week) => navigationRef.navigate('MySchedule', { week }),
  shift: (shiftId) => navigationRef.navigate('ShiftDetail', { shiftId }),
  dayOff: (dayOffId) => navigationRef.navigate('DayOffDetail', { dayOffId }),
  timeEntry: (entryId) => navigationRef.navigate('TimeEntryDetail', { entryId }),
  correctionRequest: (requestId) => navigationRef.navigate('CorrectionRequestDetail', { requestId }),
  issueReport: (reportId) => navigationRef.navigate('ReportDetail', { reportId }),
  shiftTransfer: (transferId) => navigationRef.navigate('ShiftTransferDetail', { transferId }),
};

/** Does nothing for a `refType` that a newer server has added. */
export function openNotificationItem({ refType, refId }: Schemas['Notification']) {
  if (refType in openers) openers[refType](refId);
}
