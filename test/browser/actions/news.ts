import { randomUUID } from 'node:crypto';
import type { BrowserContext, Page } from '@playwright/test';
import { getButton, getScreen } from './common';

export function createUniqueTitle(subject: string) {
  return `${subject} ${randomUUID().slice(0, 8)}`;
}

export function getArticleCard(page: Page, name: string | RegExp) {
  return getScreen(page).getByRole('button', { name });
}

export function getCategorySwitch(page: Page, name: string) {
  return page.getByRole('switch', { name, exact: true });
}

/** Loads the app, and resolves when its stream is connected. */
export async function openNews(page: Page) {
  await Promise.all([page.waitForResponse('**/api/push/stream?*'), page.goto('/news')]);
  await getScreen(page).getByRole('textbox', { name: 'Search news' }).waitFor();
}

export async function toggleCategory(page: Page, name: string) {
  await getButton(page, 'Categories').click();
  await Promise.all([
    page.waitForResponse('**/api/push/subscription'),
    getCategorySwitch(page, name).click(),
  ]);
  await getButton(page, 'Close').click();
}

/** Grants permission. The returned list collects the notifications of all tabs as "title: body". */
export async function recordNotifications(context: BrowserContext) {
  const notificationTexts: string[] = [];
  await context.grantPermissions(['notifications']);
  await context.exposeFunction('recordNotification', (text) => notificationTexts.push(text));
  await context.addInitScript(() => {
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.lastNotification = this;
        window.recordNotification(`${title}: ${options.body}`);
      }
    };
  });
  return notificationTexts;
}

export function clickLastNotification(page: Page) {
  return page.evaluate(() => window.lastNotification.dispatchEvent(new Event('click')));
}
