import { z } from 'zod';

export type NativePlatform = 'android' | 'ios';
export type BuildType = 'debug' | 'release';
export type BuildSettings = Record<string, string | undefined>;

const keySchema = z.string().regex(/^\S+$/, 'must not contain spaces');
const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https URL' });
const tileUrlSchema = httpsUrlSchema.refine(
  url => ['{z}', '{x}', '{y}'].every(placeholder => url.includes(placeholder)),
  'must contain {z}, {x} and {y}',
);
const clientIdSchema = keySchema.endsWith(
  '.apps.googleusercontent.com',
  'must end with .apps.googleusercontent.com',
);

interface SettingRule {
  schema: z.ZodType<string>;
  /** Absent when both platforms need the setting. */
  platform?: NativePlatform;
  isRequiredInDebug?: boolean;
}

export const SETTING_RULES: Record<string, SettingRule> = {
  GOOGLE_MAPS_ANDROID_API_KEY: { schema: keySchema, platform: 'android', isRequiredInDebug: true },
  GOOGLE_MAPS_IOS_API_KEY: { schema: keySchema, platform: 'ios', isRequiredInDebug: true },
  SEAMARK_TILE_URL: { schema: tileUrlSchema, isRequiredInDebug: true },
  FIREBASE_API_KEY: { schema: keySchema },
  FIREBASE_PROJECT_ID: { schema: keySchema },
  FIREBASE_APP_ID: { schema: keySchema },
  BACKGROUND_GEOLOCATION_ANDROID_LICENSE: { schema: keySchema, platform: 'android' },
  BACKGROUND_GEOLOCATION_IOS_LICENSE: { schema: keySchema, platform: 'ios' },
  TERMS_URL: { schema: httpsUrlSchema },
  PRIVACY_URL: { schema: httpsUrlSchema },
  GOOGLE_WEB_CLIENT_ID: { schema: clientIdSchema },
  GOOGLE_IOS_CLIENT_ID: { schema: clientIdSchema, platform: 'ios' },
  APPLE_SERVICES_ID: { schema: keySchema, platform: 'android' },
  APPLE_REDIRECT_URL: { schema: httpsUrlSchema, platform: 'android' },
};

/** Returns one message for each setting of the build that is missing or malformed. */
export function findSettingErrors(
  settings: BuildSettings,
  platform: NativePlatform,
  buildType: BuildType,
): string[] {
  return Object.entries(SETTING_RULES)
    .filter(([, rule]) => rule.platform === undefined || rule.platform === platform)
    .flatMap(([name, { schema, isRequiredInDebug }]) => {
      const value = settings[name];
      if (!value) {
        return buildType === 'release' || isRequiredInDebug ? [`${name} is not set in .env`] : [];
      }
      const { error } = schema.safeParse(value);
      return error ? [`${name} in .env ${error.issues[0].message}`] : [];
    });
}

/** Node's parser drops a comment after a value, but react-native-config compiles it into the value. */
export function findInlineComments(settingsText: string): string[] {
  return [...settingsText.matchAll(/^\s*(\w+)\s*=.*[ \t]#/gm)].map(
    ([, name]) => `${name} in .env must not have a comment on its line`,
  );
}
