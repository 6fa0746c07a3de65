import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Mounting the map without a key crashes the app, and the web has no map at all. */
export const hasMapKey = (): boolean =>
  Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
