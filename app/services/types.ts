import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { DocumentExporter } from './documentExporter';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TimePickerProps {
  isOpen: boolean;
  title: string;
  /** HH:mm. */
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** What the app needs from the device and that the browser preview or a test must replace. */
export interface Services {
  apiUrl: string;
  secureStorage: SecureStorage;
  documentExporter: DocumentExporter;
  TimePicker: ComponentType<TimePickerProps>;
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
