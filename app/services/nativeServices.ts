import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import { nativeDocumentExporter } from './documentExporter';
import { nativeLocation } from './location';
import { NativeGeofenceMap } from './NativeGeofenceMap';
import { NativeTimePicker } from './NativeTimePicker';
import { nativeSecureStorage } from './secureStorage';
import type { Services } from './types';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    secureStorage: nativeSecureStorage,
    documentExporter: nativeDocumentExporter,
    location: nativeLocation,
    GeofenceMap: NativeGeofenceMap,
    TimePicker: NativeTimePicker,
    SheetTextInput: BottomSheetTextInput,
  };
}
