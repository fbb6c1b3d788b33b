import { cornerCafe, harborBar } from '../../dev/fake-api/account';
import type { Schemas } from '../api/types';
import {
  findClockInShifts,
  findEntryShift,
  findTodayShift,
  isClockOutMissed,
  listClockInVenues,
} from './clockShift';

const parseInstant = (text: string) => Date.parse(`2026-10-${text.replace(' ', 'T')}:00+02:00`);

function buildShift(start: string, end: string): Schemas['ShiftSummary'] {
  return {
    id: start,
    venueId: harborBar.id,
    venueName: 'Harbor Bar',
    positionId: 'bartender',
    positionName: 'Bartender',
    date: `2026-10-${start.slice(0, 2)}`,
    startAt: new Date(parseInstant(start)).toISOString(),
    endAt: new Date(parseInstant(end)).toISOString(),
    status: 'published',
    note: '',
  };
}

const afternoon = buildShift('14 12:00', '14 18:00');
const evening = buildShift('14 18:00', '15 02:00');

describe('findClockInShifts', () => {
  it.each([
    ['61 minutes before the start', '14 16:59', []],
    ['60 minutes before the start', '14 17:00', [evening]],
    ['after midnight', '15 01:59', [evening]],
    ['at the end', '15 02:00', []],
  ])('applies the one-hour lead time %s', (_condition, now, expected) => {
    expect(findClockInShifts([evening], parseInstant(now))).toEqual(expected);
  });

  it('puts the nearer start first', () => {
    expect(findClockInShifts([afternoon, evening], parseInstant('14 17:55'))).toEqual([evening, afternoon]);
  });
});

describe('findTodayShift', () => {
  it('returns a shift later today', () => {
    expect(findTodayShift([evening], parseInstant('14 09:00'), '2026-10-14')).toBe(evening);
  });

  it('keeps a running shift after midnight', () => {
    expect(findTodayShift([evening], parseInstant('15 01:00'), '2026-10-15')).toBe(evening);
  });

  it('ignores a shift that has ended', () => {
    expect(findTodayShift([afternoon], parseInstant('14 19:00'), '2026-10-14')).toBeUndefined();
  });
});

describe('findEntryShift', () => {
  const entry = { venueId: harborBar.id, clockInAt: '2026-10-14T11:55:00+02:00' };

  it('keeps the shift after its end', () => {
    expect(findEntryShift([afternoon], entry, parseInstant('14 18:30'))).toBe(afternoon);
  });

  it('moves on to a consecutive shift', () => {
    expect(findEntryShift([afternoon, evening], entry, parseInstant('14 18:30'))).toBe(evening);
  });

  it('ignores shifts at another venue', () => {
    expect(
      findEntryShift([afternoon], { ...entry, venueId: cornerCafe.id }, parseInstant('14 13:00')),
    ).toBeUndefined();
  });
});

describe('isClockOutMissed', () => {
  it.each([
    ['15 09:59', false],
    ['15 10:00', true],
  ])('at %s after an 18:00 clock-in is %s', (now, expected) => {
    expect(isClockOutMissed(evening.startAt, parseInstant(now))).toBe(expected);
  });
});

describe('listClockInVenues', () => {
  it('returns the venue of the current shift', () => {
    expect(listClockInVenues([cornerCafe, harborBar], [evening], parseInstant('14 17:30'))).toEqual([
      harborBar,
    ]);
  });

  it('returns the active venues without a current shift', () => {
    const closedVenue = { ...cornerCafe, id: 'closed', active: false };

    expect(
      listClockInVenues([cornerCafe, harborBar, closedVenue], [evening], parseInstant('14 12:00')),
    ).toEqual([cornerCafe, harborBar]);
  });
});
