import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { random } from 'es-toolkit';

import { DEFAULT_PERMISSIONS, type PermissionStatuses } from '../../../dev/fakes/fakePermissions';
import { PHONE_SETTINGS_KEY, type PhoneSettings } from '../../../dev/preview/phoneSettings';
import type { Motion } from '../../../dev/seed/routes';
import type { Coordinates } from '../../../domain/geo/coordinates';
import type { User } from '../../../domain/user/user';
import { createUserWithLogin, firestore } from './backend';

interface PhoneOptions {
  /** Defaults to at anchor at `area`. Null gives no fix. */
  gps?: (Coordinates & Partial<Motion>) | null;
  permissions?: Partial<PermissionStatuses>;
  contextOptions?: BrowserContextOptions;
  /** Runs before the app loads, for example to install a fake clock. */
  preparePage?: (page: Page) => Promise<unknown>;
  /** Defaults to true for a user with a profile. Pass false when `preparePage` blocks Firestore. */
  waitsForListeners?: boolean;
}

interface Fixtures {
  /** A random point in the South Pacific. Tests share one database and are isolated by distance. */
  area: Coordinates;
  /** Creates a login and a profile. The boater's position is deleted after the test. */
  createBoater: (overrides?: Partial<User>) => Promise<User>;
  /** Opens the app signed in as `user`, or signed out for null. A console error fails the test. */
  openPhone: (user: { id: string } | null, options?: PhoneOptions) => Promise<Page>;
}

/** Chromium logs these for every 4xx response, such as a refusal, and for a vibration before a tap. */
const BROWSER_LOG_PATTERN = /^(Failed to load resource|Blocked call to navigator\.vibrate)/;

/** Leaving the page ends its Firestore listeners, which closing the context alone does not. */
async function closeContext(context: BrowserContext) {
  await Promise.all(context.pages().map(page => page.goto('about:blank')));
  await context.close();
}

/**
 * The Firestore emulator can omit a write that commits while it registers a listener. The app
 * registers its push listener last at startup, and the emulator responds once that is complete.
 */
function waitForStartupListeners(page: Page) {
  return page.waitForResponse(
    response => response.request().postData()?.includes('pushMessages') ?? false,
  );
}

export const test = baseTest.extend<Fixtures>({
  area: ({}, provide) => provide({ lat: random(-48, -30), lon: random(-160, -90) }),

  createBoater: async ({}, provide) => {
    const users: User[] = [];
    await provide(async overrides => {
      const user = await createUserWithLogin(overrides);
      users.push(user);
      return user;
    });
    await Promise.all(users.map(({ id }) => firestore.doc(`positions/${id}`).delete()));
  },

  // Depending on `createBoater` closes the phones before their positions are deleted.
  openPhone: async ({ browser, area, createBoater: _createBoater }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];

    await provide(async (user, options = {}) => {
      const { gps = area, permissions, contextOptions, preparePage } = options;
      const { waitsForListeners = user !== null && 'displayName' in user } = options;
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => consoleErrors.push(error.stack ?? error.message));
      page.on('console', message => {
        if (message.type() === 'error' && !BROWSER_LOG_PATTERN.test(message.text())) {
          consoleErrors.push(message.text());
        }
      });

      const settings: Partial<PhoneSettings> = {
        loginId: user?.id ?? null,
        gps: gps && { speedMph: 0, headingDeg: 0, ...gps },
        permissions: { ...DEFAULT_PERMISSIONS, ...permissions },
      };
      await page.addInitScript(
        ([key, value]) => {
          if (window.origin !== 'null' && sessionStorage.getItem(key) === null) {
            sessionStorage.setItem(key, value);
          }
        },
        [PHONE_SETTINGS_KEY, JSON.stringify(settings)],
      );
      await preparePage?.(page);
      await Promise.all([waitsForListeners && waitForStartupListeners(page), page.goto('/')]);
      await page.getByRole('main').waitFor();
      return page;
    });

    // Init scripts also run on the blank page, where they can fail without the app being at fault.
    const appErrors = [...consoleErrors];
    await Promise.all(contexts.map(closeContext));
    expect(appErrors).toEqual([]);
  },
});

/** Waits until the phone of `user` has uploaded a live position. */
export async function waitForPosition(user: User) {
  await expect
    .poll(async () => (await firestore.doc(`positions/${user.id}`).get()).exists)
    .toBe(true);
}

export { expect };
