import type { Page } from '@playwright/test';

const MIN_TOUCH_TARGET = 48;
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'slider', 'switch', 'textbox'] as const;

/** Describes each control on the page that has no label or too small a touch target. */
export async function findInaccessibleControls(page: Page): Promise<string[]> {
  const controls = await CONTROL_ROLES.map((role) => page.getByRole(role))
    .reduce((union, locator) => union.or(locator))
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        label: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls
    .filter(({ label, width, height }) => !label || Math.min(width, height) < MIN_TOUCH_TARGET)
    .map(({ label, width, height }) => `"${label}" (${width} × ${height})`);
}
