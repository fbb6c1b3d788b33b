import type { Services } from '../app/services/types';
import { createStandIns } from './stand-ins';
import { LocationStandIn, parseLocationScenario } from './stand-ins/location';

/**
 * The stand-ins for the browser preview. The page's `apiUrl` query parameter selects another server, and
 * `location` a location scenario.
 */
export function createPreviewServices(): Services {
  const { hostname, search } = window.location;
  const query = new URLSearchParams(search);
  return {
    ...createStandIns(query.get('apiUrl') ?? `http://${hostname}:8080`),
    location: new LocationStandIn(parseLocationScenario(query.get('location') ?? 'atVenue')),
  };
}
