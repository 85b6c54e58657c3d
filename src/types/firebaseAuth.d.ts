import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

declare module 'firebase/auth' {
  /** The React Native build exports this, but the package's types describe the browser build. */
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
