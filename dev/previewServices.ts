import './preview.css';

import { WebSocketLiveConnection } from '../app/services/liveConnection';
import { createLivePushGateway } from '../app/services/pushGateway';
import { nativePhotoPicker } from '../app/services/photoPicker';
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
  const apiUrl = query.get('apiUrl') ?? `http://${hostname}:8080`;
  // A browser has WebSockets, so the preview uses the real live connection and push gateway.
  const liveConnection = new WebSocketLiveConnection(apiUrl);
  return {
    ...createStandIns(apiUrl),
    liveConnection,
    pushGateway: createLivePushGateway(liveConnection),
    location: new LocationStandIn(parseLocationScenario(query.get('location') ?? 'atVenue')),
    // In a browser, Expo's picker opens a file chooser and resizes on a canvas.
    photoPicker: nativePhotoPicker,
  };
}
