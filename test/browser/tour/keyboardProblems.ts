import type { Page } from '@playwright/test';

/** Enough for every form. In a longer list, the remaining rows repeat the first. */
const MAX_TAB_COUNT = 25;
const CONTROL_SELECTOR = 'button, input, textarea, [role="radio"], [role="checkbox"], [role="tab"]';

function readFocusedElement(page: Page) {
  return page.evaluate((controlSelector) => {
    const element = document.activeElement as HTMLElement;
    // A text field draws its focus ring on the box around the input.
    const hasFocusRing = [element, element.parentElement]
      .map((candidate) => getComputedStyle(candidate))
      .some(({ outlineStyle, outlineWidth }) => outlineStyle !== 'none' && outlineWidth !== '0px');
    const dialog = document.querySelector('[role="dialog"]');
    return {
      name: element.ariaLabel ?? element.innerText.slice(0, 40),
      isHidden: element.closest('[aria-hidden="true"]') !== null,
      isBehindDialog: dialog !== null && !dialog.contains(element),
      lacksFocusRing: element.matches(controlSelector) && !hasFocusRing,
      index: [...document.querySelectorAll('*')].indexOf(element),
    };
  }, CONTROL_SELECTOR);
}

function listUnreachableControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => !control.closest('[aria-hidden="true"], [aria-disabled="true"]'))
        .filter((control) => control.tabIndex < 0)
        .map((control) => control.ariaLabel ?? control.textContent),
    );
}

/** Presses Tab through the current view until the focus repeats. */
export async function findKeyboardProblems(page: Page) {
  const problems = (await listUnreachableControls(page)).map((name) => `"${name}" is no tab stop`);
  const visitedIndexes = new Set<number>();

  while (visitedIndexes.size < MAX_TAB_COUNT) {
    await page.keyboard.press('Tab');
    const { name, index, ...focus } = await readFocusedElement(page);
    if (visitedIndexes.has(index)) break;
    visitedIndexes.add(index);

    if (focus.isBehindDialog) problems.push(`"${name}" is focused behind the sheet`);
    if (focus.isHidden) problems.push(`"${name}" is focused while hidden`);
    if (focus.lacksFocusRing) problems.push(`"${name}" has no focus ring`);
  }
  return problems;
}
