import { addNetworkStateListener } from 'expo-network';

/** The server that the app itself came from. */
export const homeServer: string | null = null;

/** Whether a server on the home network can be called without HTTPS. */
export const reachesPlainHttp: boolean = true;

/** Calls back when the device gets a connection. Returns how to stop. */
export function onReconnect(callback: () => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => isConnected && callback());
  return () => subscription.remove();
}
