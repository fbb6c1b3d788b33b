import type { Services } from '../app/services/types';
import { createStandIns } from './stand-ins';

/** The stand-ins for the browser preview. The page's `apiUrl` query parameter selects another server. */
export function createPreviewServices(): Services {
  const { hostname, search } = window.location;
  return createStandIns(new URLSearchParams(search).get('apiUrl') ?? `http://${hostname}:8080`);
}
