import { useProfile } from '../context/ProfileContext';
import { usePreferences } from '../store/preferences';

/** Returns the venue chosen in VenuePicker, or the first one. It is undefined if the user has none. */
export function useSelectedVenue() {
  const { venues } = useProfile();
  const selectedVenueId = usePreferences((preferences) => preferences.selectedVenueId);
  return venues.find((venue) => venue.id === selectedVenueId) ?? venues[0];
}

/** Returns the `venueId` parameter for a screen that can show all venues: undefined means all. */
export function useVenueFilter() {
  const venue = useSelectedVenue();
  return usePreferences((preferences) => preferences.showsAllVenues) ? undefined : venue?.id;
}
