import { Platform } from 'react-native';

/** Makes `Platform` report `os` and `version` until the next call. */
export function setPlatform(os: 'android' | 'ios', version: number = 34): void {
  Object.defineProperties(Platform, {
    OS: { value: os, configurable: true },
    Version: { value: version, configurable: true },
  });
}
