import { openURL } from 'expo-linking';

import { useServices } from '../context/ServicesContext';
import { useToast } from './useToast';

/** Returns a function that opens the server's web platform in the phone's browser. */
export function useOpenWebPlatform() {
  const { apiUrl } = useServices();
  const toast = useToast();
  return () => void openURL(`${apiUrl.replace(/\/$/, '')}/admin/`).catch(toast.showError);
}
