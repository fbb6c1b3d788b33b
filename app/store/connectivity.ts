import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { create } from 'zustand';

/**
 * Whether the server can be reached. The device's network state and the outcome of each request both
 * set it, because a phone can be connected to Wi-Fi that goes nowhere.
 */
export const useConnectivity = create(() => ({ isOnline: true }));

export function setOnline(isOnline: boolean) {
  useConnectivity.setState({ isOnline });
  onlineManager.setOnline(isOnline);
}

/** Follows the device's network state until the returned function is called. */
export function watchNetworkState() {
  const applyState = (state: NetworkState) => setOnline(state.isConnected !== false);
  void getNetworkStateAsync().then(applyState);
  const subscription = addNetworkStateListener(applyState);
  return () => subscription.remove();
}
