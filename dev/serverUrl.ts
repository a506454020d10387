import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8000';

/** The development API runs on the host that served the bundle. Browser tests name their own server. */
export function getDevServerUrl(): string {
  if (Platform.OS === 'web') {
    return localStorage.getItem('crewday.dev.serverUrl') ?? `http://${window.location.hostname}:${API_PORT}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${API_PORT}`;
}
