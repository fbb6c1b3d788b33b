import type { Schemas } from '../../app/api/types';
import { buildProfile, harborBar } from './account';

/** 45 h at 10.00. */
export function buildHoursRow(overrides: Partial<Schemas['HoursRow']> = {}): Schemas['HoursRow'] {
  return {
    userId: 'user-2',
    userName: 'Ben Keller',
    active: true,
    regularMinutes: 2400,
    overtimeMinutes: 300,
    costCents: 47500,
    hourlyRatesCents: [1000],
    daysOff: { vacation: 0, sick: 0, personal: 0 },
    ...overrides,
  };
}

export function buildHoursReport(overrides: Partial<Schemas['HoursReport']> = {}): Schemas['HoursReport'] {
  return {
    rows: [buildHoursRow()],
    totals: { regularMinutes: 2400, overtimeMinutes: 300, costCents: 47500 },
    unreviewedItems: [],
    ...overrides,
  };
}

export function buildPayrollSheet(overrides: Partial<Schemas['PayrollSheet']> = {}): Schemas['PayrollSheet'] {
  const { rows, totals } = buildHoursReport();
  return {
    organization: buildProfile().organization,
    venueNames: [harborBar.name],
    from: '2026-10-05',
    to: '2026-10-11',
    isPartial: false,
    createdAt: '2026-10-14T10:00:00Z',
    rows,
    totals,
    ...overrides,
  };
}

export function buildUnreviewedItem(
  overrides: Partial<Schemas['UnreviewedItem']> = {},
): Schemas['UnreviewedItem'] {
  return {
    kind: 'flaggedEntry',
    id: 'entry-1',
    userId: 'user-2',
    userName: 'Ben Keller',
    venueName: harborBar.name,
    workDate: '2026-10-09',
    clockInAt: '2026-10-09T16:00:00Z',
    clockOutAt: '2026-10-10T00:00:00Z',
    flags: ['offSite'],
    ...overrides,
  };
}

/** 18:04 to 02:19 on Friday 9 October 2026, for a shift from 18:00 to 02:00. */
export function buildHoursEntry(overrides: Partial<Schemas['TimeEntry']> = {}): Schemas['HoursEntry'] {
  return {
    regularMinutes: 435,
    overtimeMinutes: 60,
    entry: {
      id: 'entry-1',
      clientId: 'client-1',
      userId: 'user-2',
      userName: 'Ben Keller',
      venueId: harborBar.id,
      venueName: harborBar.name,
      workDate: '2026-10-09',
      clockInAt: '2026-10-09T16:04:00Z',
      clockOutAt: '2026-10-10T00:19:00Z',
      shiftStartAt: '2026-10-09T16:00:00Z',
      shiftEndAt: '2026-10-10T00:00:00Z',
      status: 'closed',
      flags: [],
      correctionReason: '',
      version: 1,
      ...overrides,
    },
  };
}
