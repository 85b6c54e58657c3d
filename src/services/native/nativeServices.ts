import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import MapView, { Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';

import type { FirebaseServices } from '../../api/firebase';
import { createFirestorePushGateway } from '../../api/firestorePushGateway';
import type { AppServices } from '../appServices';
import { registerForegroundService } from './foregroundService';
import { createNativeBackgroundLocation } from './nativeBackgroundLocation';
import { createNativeChartStorage } from './nativeChartStorage';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNativeDevice } from './nativeDevice';
import { createNativeLocation } from './nativeLocation';
import { createNativeNotifications } from './nativeNotifications';
import { createNativePermissions } from './nativePermissions';
import { nativePhotoPicker } from './nativePhotoPicker';
import { createNativeSharing } from './nativeSharing';
import { nativeSocialSignIn } from './nativeSocialSignIn';

export const nativeAuthPersistence = getReactNativePersistence(AsyncStorage);

/**
 * Returns the services that release and debug builds share. It registers headless tasks, so an
 * entry point calls it once, outside any component.
 */
export function createNativeServices(
  firebase: FirebaseServices,
): Omit<AppServices, 'config' | 'billing'> {
  const permissions = createNativePermissions();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const tileCachePath = `${CachesDirectoryPath}/seamark-tiles`;
  return {
    firebase,
    // The default instance is excluded from iCloud backups. One from `createAsyncStorage` is not.
    storage: AsyncStorage,
    device: createNativeDevice(),
    location: createNativeLocation(),
    backgroundLocation: createNativeBackgroundLocation(permissions, registerForegroundService()),
    permissions,
    notifications: createNativeNotifications(),
    pushGateway: createFirestorePushGateway(firebase, AsyncStorage, platform),
    socialSignIn: nativeSocialSignIn,
    sharing: createNativeSharing(),
    photoPicker: nativePhotoPicker,
    chartStorage: createNativeChartStorage(),
    map: { MapView, Marker, Polygon, Polyline, UrlTile, tileCachePath },
    DateTimePicker: NativeDateTimePicker,
  };
}
