import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import { nativeDocumentExporter } from './documentExporter';
import { nativeLocation } from './location';
import { NativeGeofenceMap } from './NativeGeofenceMap';
import { WebSocketLiveConnection } from './liveConnection';
import { NativeTimePicker } from './NativeTimePicker';
import { createLivePushGateway } from './pushGateway';
import { createNativeReminderScheduler } from './reminderScheduler';
import { nativePhotoPicker } from './photoPicker';
import { nativePhotoStorage } from './photoStorage';
import { nativeSecureStorage } from './secureStorage';
import type { Services } from './types';

export function createNativeServices(apiUrl: string): Services {
  const liveConnection = new WebSocketLiveConnection(apiUrl);
  return {
    apiUrl,
    liveConnection,
    pushGateway: createLivePushGateway(liveConnection),
    reminderScheduler: createNativeReminderScheduler(),
    secureStorage: nativeSecureStorage,
    documentExporter: nativeDocumentExporter,
    location: nativeLocation,
    GeofenceMap: NativeGeofenceMap,
    photoPicker: nativePhotoPicker,
    photoStorage: nativePhotoStorage,
    TimePicker: NativeTimePicker,
    SheetTextInput: BottomSheetTextInput,
  };
}
