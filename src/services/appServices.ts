import type { ComponentType } from 'react';

import type { FirebaseServices } from '../api/firebase';
import type { Billing } from './billing';
import type { ChartStorage } from './chartStorage';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DeviceService } from './device';
import type { BackgroundLocationService, LocationService } from './location';
import type { MapPrimitives } from './mapPrimitives';
import type { NotificationsService } from './notifications';
import type { PermissionsService } from './permissions';
import type { PhotoPickerService } from './photoPicker';
import type { PushGateway } from './pushGateway';
import type { SharingService } from './sharing';
import type { SocialSignInService } from './socialSignIn';
import type { KeyValueStorage } from './storage';

export interface AppConfig {
  /** URL template with `{z}`, `{x}` and `{y}`. */
  seamarkTileUrl: string;
  termsUrl: string;
  privacyUrl: string;
}

/** Everything that an entry point supplies to `<App>`. */
export interface AppServices {
  config: AppConfig;
  firebase: FirebaseServices;
  storage: KeyValueStorage;
  device: DeviceService;
  location: LocationService;
  backgroundLocation: BackgroundLocationService;
  permissions: PermissionsService;
  notifications: NotificationsService;
  pushGateway: PushGateway;
  socialSignIn: SocialSignInService;
  billing: Billing;
  sharing: SharingService;
  photoPicker: PhotoPickerService;
  chartStorage: ChartStorage;
  map: MapPrimitives;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
