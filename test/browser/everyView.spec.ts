import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { selectOption } from './actions/common';
import { expect } from './fixtures';
import { test } from './portalFixture';
import { findKeyboardProblems } from './tour/keyboardProblems';
import { findTextProblems } from './tour/textProblems';
import { visitEveryView } from './tour/visitEveryView';

const MONTH_PATTERN = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const OTHER_DATE_FORMATS_REGEX = new RegExp(
  `\\b(\\d{1,2}\\s${MONTH_PATTERN}|${MONTH_PATTERN}\\s\\d{1,2}|\\d{4}-\\d{2}-\\d{2})\\b`,
);

test.describe.configure({ mode: 'parallel', timeout: 300_000 });

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
}

/** Runs every rule, unless `axeOptions` selects some. */
async function findSeriousViolations(page: Page, axeOptions = {}) {
  // Legacy mode runs in the page itself. The default opens a new page for each analysis.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  // The screen behind a sheet is a view of its own.
  if (await page.getByRole('dialog').isVisible()) axe.include('[role="dialog"]');
  const { violations } = await axe
    .options({ resultTypes: ['violations'], ...axeOptions })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('no view has a serious axe violation in either theme', async ({ page }) => {
  await visitEveryView(page, async (viewName) => {
    expect.soft(await findSeriousViolations(page), `${viewName}, light`).toEqual([]);

    // The themes differ only in colour.
    await setColorScheme(page, 'dark');
    const colorViolations = await findSeriousViolations(page, { runOnly: ['color-contrast'] });
    expect.soft(colorViolations, `${viewName}, dark`).toEqual([]);
    await setColorScheme(page, 'light');
  });
});

test('every view is readable at 200% text size on a narrow phone', async ({ page, context }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const session = await context.newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });

  await visitEveryView(page, async (viewName) => {
    expect.soft(await findTextProblems(page), viewName).toEqual([]);
  });

  await expect(page.getByText('Delete all local data')).toHaveCSS('font-size', '28px');
});

test('the keyboard focus is visible and stays in the current view', async ({ page }) => {
  await visitEveryView(page, async (viewName) => {
    expect.soft(await findKeyboardProblems(page), viewName).toEqual([]);
  });
});

test('the date format setting changes every date shown', async ({ page }) => {
  await page.goto('/settings');
  await selectOption(page, 'Date format', 'Day/month/year');
  const datedViewNames: string[] = [];

  await visitEveryView(page, async (viewName) => {
    const regions = page.getByRole('main').or(page.getByRole('dialog'));
    const text = (await regions.allInnerTexts()).join(' | ');
    expect.soft(text, viewName).not.toMatch(OTHER_DATE_FORMATS_REGEX);
    if (/\d{2}\/\d{2}\/\d{4}/.test(text)) datedViewNames.push(viewName);
  });

  expect(datedViewNames).toEqual(
    expect.arrayContaining(['Dashboard', 'Trace Detail', 'Schedule results', 'Quotation', 'News']),
  );
});
