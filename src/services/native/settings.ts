import Config from 'react-native-config';

/** The settings of `.env.example` that JavaScript reads. */
type SettingName =
  | 'FIREBASE_API_KEY'
  | 'FIREBASE_PROJECT_ID'
  | 'FIREBASE_APP_ID'
  | 'GOOGLE_WEB_CLIENT_ID'
  | 'GOOGLE_IOS_CLIENT_ID'
  | 'APPLE_SERVICES_ID'
  | 'APPLE_REDIRECT_URL'
  | 'SEAMARK_TILE_URL'
  | 'TERMS_URL'
  | 'PRIVACY_URL';

/** Returns the value that `.env` held when the native app was built. */
export function getSetting(name: SettingName): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`${name} is not set. Add it to .env and rebuild the app.`);
  }
  return value;
}
