import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';

import type { Services } from '../../app/services/types';
import { browserDocumentExporter } from './browserDocumentExporter';
import { LocationStandIn } from './location';
import { SketchedGeofenceMap } from './SketchedGeofenceMap';
import { createNotificationStandIns } from './notifications';
import { cannedPhotoPicker, dataUriPhotoStorage } from './photos';
import { TypedTimePicker } from './TypedTimePicker';

/** The services that the browser preview and the screen tests share. */
export function createStandIns(apiUrl: string) {
  return {
    apiUrl,
    ...createNotificationStandIns(),
    secureStorage: AsyncStorage,
    documentExporter: browserDocumentExporter,
    location: new LocationStandIn(),
    GeofenceMap: SketchedGeofenceMap,
    photoPicker: cannedPhotoPicker,
    photoStorage: dataUriPhotoStorage,
    TimePicker: TypedTimePicker,
    SheetTextInput: TextInput,
  } satisfies Services;
}
