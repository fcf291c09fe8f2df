import { expect, type Page, test as baseTest } from '@playwright/test';

import type { Language } from '@/domain/language';
import { createI18n } from '@/locales/i18n';
import { waitForCode } from '@/test/support/inbox';
import { createLearner, type LearnerOptions } from '@/test/support/learners';

const SCREENSHOT_DIRECTORY = 'dist/screenshots';
/** Lets entrance animations finish before a picture is taken. */
const ANIMATION_MS = 800;
/** Phones below this height have a plain status bar and no home indicator. */
const MIN_NOTCHED_HEIGHT = 700;

/** The app in the browser preview, driven as a user would drive it. */
export class Phone {
  readonly t;

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.t = createI18n(language).t;
  }

  /** Finds the frontmost control whose name contains `name`. */
  getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
    return this.page.getByRole(role, { name }).last();
  }

  pressButton = (name: string | RegExp) => this.getControl('button', name).tap();
  pressTab = (name: string | RegExp) => this.getControl('tab', name).tap();
  pressRadio = (name: string | RegExp) => this.getControl('radio', name).tap();
  typeText = (label: string, text: string) => this.getControl('textbox', label).fill(text);

  async expectText(text: string | RegExp): Promise<void> {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async requestCode(address: string): Promise<void> {
    await this.page.goto('/');
    await this.pressTab(this.t('auth.email'));
    await this.typeText(this.t('auth.fields.email'), address);
    await this.getControl('checkbox', this.t('auth.consent.label')).tap();
    await this.pressButton(this.t('auth.requestCode'));
    await this.expectText(this.t('auth.codeSentTo'));
  }

  async signIn(address: string): Promise<void> {
    await this.requestCode(address);
    await this.typeText(this.t('auth.code'), await waitForCode(address));
  }

  /** Creates a learner who has finished onboarding, and signs in as far as Home. */
  async signInAsLearner(options: LearnerOptions = {}) {
    const displayName = this.language === 'en' ? 'Xiaoyu' : '小雨';
    const user = await createLearner({ ...options, profile: { displayName, ...options.profile } });
    await this.signIn(user.contact);
    await this.expectText(this.t('words.newLeft'));
    return user;
  }

  setOffline = (isOffline: boolean) => this.page.context().setOffline(isOffline);

  /** Writes `dist/screenshots/<screen>.<state>.<language>.png`. */
  async captureScreen(screen: string, state: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_MS);
    await this.page.screenshot({
      path: `${SCREENSHOT_DIRECTORY}/${screen}.${state}.${this.language}.png`,
    });
  }
}

async function emulateSafeAreas(page: Page): Promise<void> {
  const hasNotch = (page.viewportSize()?.height ?? 0) >= MIN_NOTCHED_HEIGHT;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20 },
  });
}

export const test = baseTest.extend<{ phone: Phone }>({
  phone: async ({ page, locale }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await emulateSafeAreas(page);
    await runTest(new Phone(page, locale === 'zh-CN' ? 'zh-Hans' : 'en'));
    expect(pageErrors).toEqual([]);
  },
});
