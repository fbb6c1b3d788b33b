import type { Schemas } from '../../../api/types';
import type { LocationService } from '../../../services/types';

export type LocationFailure = 'servicesOff' | 'permissionDenied' | 'approximateOnly' | 'timeout';

type LocationResult =
  { type: 'located'; fix: Schemas['LocationFix'] } | { type: 'explanation' } | { type: LocationFailure };

interface Options {
  /** The user has read why the location is needed, so the system's permission dialog may open. */
  isExplained: boolean;
  /** A clock-out accepts any fix, so that nobody is kept clocked in. */
  requiresPreciseFix: boolean;
}

/** Takes one fresh fix, or returns what the user must see or resolve first. */
export async function locateDevice(location: LocationService, options: Options): Promise<LocationResult> {
  // Checked first, because iOS also reports the permission as denied while location services are off.
  if (!(await location.isEnabled())) return { type: 'servicesOff' };

  let permission = await location.getPermission();
  if (permission === 'undetermined') {
    if (!options.isExplained) return { type: 'explanation' };
    permission = await location.requestPermission();
  }
  if (permission === 'undetermined' || permission === 'denied') return { type: 'permissionDenied' };
  if (permission === 'approximate' && options.requiresPreciseFix) return { type: 'approximateOnly' };

  const fix = await location.getFreshFix();
  return fix ? { type: 'located', fix } : { type: 'timeout' };
}
