import type { ComponentType, RefCallback } from 'react';
import type { TextInputProps } from 'react-native';

import type { DocumentExporter } from './documentExporter';
import type { Schemas } from '../api/types';
import type { NotificationServices } from './notificationTypes';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Photos are the URIs of compressed JPEG files in a cache. The list is empty if the user cancels. */
export interface PhotoPicker {
  /** `undetermined` means that the system would still show its prompt. */
  getCameraPermission(): Promise<'granted' | 'undetermined' | 'denied'>;
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<string[]>;
  /** Opens the system's photo picker, which needs no permission. */
  choosePhotos(limit: number): Promise<string[]>;
  /** Returns, once, the result of a camera or picker behind which Android destroyed the app's activity. */
  getPendingPhotos(limit: number): Promise<string[]>;
}

/** Keeps the photos of drafts and queued reports, because the system may purge the picker's cache. */
export interface PhotoStorage {
  /** Moves a photo out of the cache and returns its key. */
  savePhoto(uri: string): Promise<string>;
  getPhotoUri(key: string): string;
  appendPhoto(form: FormData, fieldName: string, key: string): Promise<void>;
  deletePhoto(key: string): Promise<void>;
}

export interface TimePickerProps {
  isOpen: boolean;
  title: string;
  /** HH:mm. */
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** `undetermined` means that the system's dialog can still be shown. */
export type LocationPermission = 'granted' | 'approximate' | 'denied' | 'undetermined';

export interface LocationService {
  /** Whether location services are switched on for the whole phone. */
  isEnabled(): Promise<boolean>;
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Takes one high-accuracy fix, never a cached one. It resolves to null if there is none within 15 s. */
  getFreshFix(): Promise<Schemas['LocationFix'] | null>;
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
}

export interface FocusableInput {
  focus(): void;
}

export interface FocusableInputProps extends TextInputProps {
  ref?: RefCallback<FocusableInput | undefined>;
}

export interface GeofenceMapProps {
  venue: Schemas['Venue'];
}

/** What the app needs from the device and that the browser preview or a test must replace. */
export interface Services extends NotificationServices {
  apiUrl: string;
  secureStorage: SecureStorage;
  documentExporter: DocumentExporter;
  location: LocationService;
  /** Fills its parent with the venue's point and geofence circle. */
  GeofenceMap: ComponentType<GeofenceMapProps>;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  TimePicker: ComponentType<TimePickerProps>;
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<FocusableInputProps>;
}
