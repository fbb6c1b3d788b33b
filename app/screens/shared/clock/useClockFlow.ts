import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import type { Schemas } from '../../../api/types';
import { useProfile } from '../../../context/ProfileContext';
import { useServices } from '../../../context/ServicesContext';
import { useClockActions } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToast } from '../../../hooks/useToast';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ClockEntry } from '../../../store/clockQueue/record';
import { updatePreferences } from '../../../store/preferences';
import { listClockInVenues } from '../../../utils/clockShift';
import { countMinutes } from '../../../utils/date';
import { formatDuration } from '../../../utils/formatter';
import { evaluateGeofence, isOutsideGeofence, measureFix } from '../../../utils/geofence';
import { locateDevice, type LocationFailure } from './locateDevice';

type Venue = Schemas['Venue'];
type Fix = Schemas['LocationFix'];

export type ClockAction = { type: 'clockIn'; venue: Venue } | { type: 'clockOut'; entry: ClockEntry };

export interface GeofenceRejection {
  type: 'accuracyTooLow' | 'tooFar';
  venue: Venue;
  measurement: Schemas['FixMeasurement'];
}

type Interruption = { type: 'explanation' | 'saveFailed' | LocationFailure } | GeofenceRejection;

/** What the clock sheet shows. An interruption keeps its action, so that the user can try again. */
export type ClockStep =
  { type: 'venueChoice'; venues: Venue[] } | { type: 'locating' } | (Interruption & { action: ClockAction });

export type ClockFlow = ReturnType<typeof useClockFlow>;

/** Runs a clock-in or clock-out. The sheet opens only if the user must decide or resolve something. */
export function useClockFlow(shifts: Schemas['ShiftSummary'][]) {
  const t = useTranslation();
  const toast = useToast();
  const { formatTime } = useFormatter();
  const { location } = useServices();
  const { role, venues } = useProfile();
  const { recordEvent } = useClockActions();
  const [step, setStep] = useState<ClockStep>({ type: 'locating' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  // State would not yet have changed when the second tap of a double tap arrives.
  const isRunning = useRef(false);

  function showStep(nextStep: ClockStep) {
    setStep(nextStep);
    setIsSheetOpen(true);
  }

  async function recordClockIn(venue: Venue, fix: Fix): Promise<GeofenceRejection | undefined> {
    const measurement = measureFix(venue, fix);
    const result = evaluateGeofence(measurement);
    if (result !== 'accepted') return { type: result, venue, measurement };

    const clientId = randomUUID();
    const entry = { clientId, venueId: venue.id, venueName: venue.name, clockInAt: new Date().toISOString() };
    await recordEvent({ type: 'clockIn', clientId, entry, fix });
    // The report form then names this venue. A manager's selection also filters their other screens, so it stays.
    if (role === 'staff') updatePreferences({ selectedVenueId: venue.id }).catch(() => undefined);
    toast.showSuccess(t('clock.toast.clockedIn', { venue: venue.name, time: formatTime(entry.clockInAt) }));
  }

  async function recordClockOut(entry: ClockEntry, fix: Fix): Promise<undefined> {
    const clockOutAt = new Date().toISOString();
    await recordEvent({ type: 'clockOut', clientId: randomUUID(), entry, clockOutAt, fix });

    const venue = venues.find(({ id }) => id === entry.venueId);
    const isOffSite = venue !== undefined && isOutsideGeofence(measureFix(venue, fix));
    const duration = formatDuration(Math.max(0, countMinutes(entry.clockInAt, clockOutAt)));
    toast.showSuccess(
      t(isOffSite ? 'clock.toast.clockedOutOffSite' : 'clock.toast.clockedOut', { duration }),
    );
  }

  async function attemptAction(action: ClockAction, isExplained: boolean): Promise<Interruption | undefined> {
    const result = await locateDevice(location, {
      isExplained,
      requiresPreciseFix: action.type === 'clockIn',
    });
    if (result.type !== 'located') return result;
    try {
      return await (action.type === 'clockIn'
        ? recordClockIn(action.venue, result.fix)
        : recordClockOut(action.entry, result.fix));
    } catch {
      return { type: 'saveFailed' };
    }
  }

  async function runAction(action: ClockAction, { isExplained = false } = {}) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsLocating(true);
    setStep({ type: 'locating' });
    // A location API that throws has produced no fix, which the user resolves like a timeout.
    const interruption = await attemptAction(action, isExplained).catch(() => ({ type: 'timeout' as const }));
    isRunning.current = false;
    setIsLocating(false);
    if (interruption) showStep({ ...interruption, action });
    else setIsSheetOpen(false);
  }

  function startClockIn() {
    const candidates = listClockInVenues(venues, shifts, Date.now());
    const onlyVenue = candidates.length === 1 ? candidates[0] : undefined;
    if (onlyVenue) void runAction({ type: 'clockIn', venue: onlyVenue });
    else showStep({ type: 'venueChoice', venues: candidates });
  }

  return {
    step,
    isSheetOpen,
    isLocating,
    runAction,
    startClockIn,
    startClockOut: (entry: ClockEntry) => void runAction({ type: 'clockOut', entry }),
    closeSheet: () => setIsSheetOpen(false),
  };
}
