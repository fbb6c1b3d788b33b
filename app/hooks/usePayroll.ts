import { useQuery } from '@tanstack/react-query';

import { api } from '../api/client';
import { hasErrorCode } from '../api/errors';
import type { Schemas } from '../api/types';
import { useServices } from '../context/ServicesContext';
import { useTranslation } from '../i18n/useTranslation';
import type { DateRange } from '../utils/date';
import { buildPayrollHtml } from '../utils/payrollHtml';
import { useApiMutation } from './useApiMutation';
import { useFormatter } from './useFormatter';

/** Without `venueId`, the filter covers all the user's venues. */
export interface HoursFilter extends DateRange {
  venueId?: string;
}

export type ExportFormat = 'pdf' | Schemas['CsvLayout'];

export function useHoursReport(filter: HoursFilter) {
  return useQuery({
    queryKey: ['timeEntries', 'hoursReport', filter],
    queryFn: () => api.get('/hours', { query: filter }),
  });
}

export function useMissedShifts(filter: HoursFilter) {
  return useQuery({
    queryKey: ['timeEntries', 'missedShifts', filter],
    queryFn: () => api.get('/missed-shifts', { query: filter }),
  });
}

export function useEmployeeHours(userId: string, filter: HoursFilter) {
  return useQuery({
    queryKey: ['timeEntries', 'employeeHours', userId, filter],
    queryFn: () => api.get('/hours/{id}', { path: { id: userId }, query: filter }),
  });
}

/** Reads what an export would contain. It is not kept, because an export must never rest on cached figures. */
export function usePayrollSheet(filter: HoursFilter) {
  return useQuery({
    queryKey: ['timeEntries', 'payrollSheet', filter],
    queryFn: () => api.get('/payroll/sheet', { query: filter }),
    staleTime: 0,
    gcTime: 0,
  });
}

/** Fetches the current figures and opens the share dialog with the file. */
export function useExportPayroll(filter: HoursFilter) {
  const t = useTranslation();
  const formatter = useFormatter();
  const { documentExporter } = useServices();

  return useApiMutation(
    async (format: ExportFormat) => {
      if (format === 'pdf') {
        const sheet = await api.get('/payroll/sheet', { query: filter });
        const html = buildPayrollHtml(sheet, t, formatter);
        await documentExporter.sharePdf(`payroll_${sheet.from}_${sheet.to}.pdf`, html);
      } else {
        const file = await api.get('/payroll/csv', { query: { ...filter, layout: format } });
        await documentExporter.shareCsv(file.fileName, file.content);
      }
    },
    ['timeEntries'],
  );
}

export function useLockPayroll() {
  return useApiMutation(
    (body: Schemas['LockPayrollRequest']) => api.post('/payroll/lock', { body }),
    ['profile', 'timeEntries'],
  );
}

export function useReopenPayroll() {
  return useApiMutation(
    (body: Schemas['ReopenPayrollRequest']) => api.post('/payroll/reopen', { body }),
    ['profile', 'timeEntries'],
  );
}

/** Returns the items for which the server refused an export or a lock, or undefined for any other error. */
export function getBlockingItems(error: unknown) {
  return hasErrorCode(error, 'payroll_unreviewed')
    ? (error.details as Schemas['UnreviewedItem'][])
    : undefined;
}
