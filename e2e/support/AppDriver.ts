import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { storagePrefixes, type PreviewSettings } from '../../dev/browser/previewSettings.ts';
import { fakeLogPrefix } from '../../dev/fakes/log.ts';
import type { KeyValueStorage } from '../../src/adapters/types.ts';
import { createI18n } from '../../src/i18n/createI18n.ts';
import { resolveLanguage } from '../../src/i18n/language.ts';
import { CACHE_STORAGE_KEY } from '../../src/lib/queries/persistence.ts';
import { writeCredentials } from '../../src/lib/session/credentials.ts';
import { startSession } from './accounts.ts';
import { apiUrl, appUrl } from './addresses.ts';

interface LaunchOptions extends Omit<PreviewSettings, 'apiUrl'> {
  /** The path of a deep link, such as `/join/AB12CD34`. */
  path?: string;
  /** Off by default, because a push's banner covers the header. */
  receivesPushes?: boolean;
}

/** Launches the browser preview, and finds its controls in the test's language. */
export class AppDriver {
  readonly t: TFunction;
  private readonly fakeLogLines: string[] = [];

  constructor(
    readonly page: Page,
    locale: string,
  ) {
    this.t = createI18n().getFixedT(resolveLanguage([new Intl.Locale(locale).language]));
    page.on('console', (message) => {
      const text = message.text();
      if (text.startsWith(fakeLogPrefix)) this.fakeLogLines.push(text.slice(fakeLogPrefix.length));
    });
  }

  /** Opens the app as a new install. Notifications are permitted unless `options` says otherwise. */
  async launch({ path = '/', receivesPushes, ...options }: LaunchOptions = {}): Promise<void> {
    const settings: PreviewSettings = {
      apiUrl,
      pushPermission: { initialStatus: 'granted', answer: 'granted' },
      ...options,
    };
    await this.page.addInitScript((value) => {
      window.previewSettings = value;
    }, settings);
    if (!receivesPushes) await this.page.route('**/dev/pushes*', (route) => route.abort());
    await this.page.goto(appUrl + path);
  }

  /** Opens the app with a stored session for `login` and an empty cache. */
  async launchAs({ login }: { login: string }, options: LaunchOptions = {}): Promise<void> {
    const { token, profile } = await startSession(login);
    // Any document of the preview's origin gives access to its localStorage.
    await this.page.goto(`${appUrl}/status-bar.svg`);
    await writeCredentials(
      {
        storage: this.createStorage(storagePrefixes.storage),
        secureStorage: this.createStorage(storagePrefixes.secureStorage),
      },
      { token, profileId: profile.id },
    );
    await this.launch({ login, ...options });
  }

  /** A cold start that keeps the stored data. It also works offline. */
  async restart(): Promise<void> {
    await this.page.goto(appUrl);
  }

  /** The query cache is stored with a delay. Call this before a restart that depends on it. */
  async waitUntilCached(text: string): Promise<void> {
    const storage = this.createStorage(storagePrefixes.storage);
    await expect.poll(async () => (await storage.getItem(CACHE_STORAGE_KEY)) ?? '').toContain(text);
  }

  /** Matches visible text only: the screens below the top one stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Matches a button whose accessible name contains `name`. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name });
  }

  getTab(name: string): Locator {
    return this.page.getByRole('tab', { name });
  }

  getNotificationBanner(): Locator {
    return this.page.getByTestId('notification-banner');
  }

  /** Returns the argument of each call so far to a fake, such as `display.setKeepAwake`. */
  getFakeCalls(name: string): unknown[] {
    return this.fakeLogLines
      .filter((line) => line.split(' ')[0] === name)
      .map((line): unknown => JSON.parse(line.slice(name.length) || 'null'));
  }

  private createStorage(keyPrefix: string): KeyValueStorage {
    const { localStorage } = this.page;
    return {
      getItem: (key) => localStorage.getItem(keyPrefix + key),
      setItem: (key, value) => localStorage.setItem(keyPrefix + key, value),
      removeItem: (key) => localStorage.removeItem(keyPrefix + key),
    };
  }
}
