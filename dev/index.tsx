import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../app/App';
import { createPreviewServices } from './previewServices';

// The phone's services are loaded only on a phone, because their native modules fail at import in a browser.
const services =
  Platform.OS === 'web'
    ? createPreviewServices()
    : // eslint-disable-next-line @typescript-eslint/no-require-imports
      (require('./phoneServices') as typeof import('./phoneServices')).createPhoneServices();

registerRootComponent(() => <App services={services} />);
