import type { Page } from 'playwright-core';

const CONTROL_ROLES = [
  'button',
  'tab',
  'switch',
  'radio',
  'checkbox',
  'slider',
  'textbox',
  'searchbox',
] as const;
const MIN_TARGET_SIZE_PX = 44;

function listControls(page: Page, options: { name?: RegExp } = {}) {
  return CONTROL_ROLES.map(role => page.getByRole(role, options))
    .reduce((controls, locator) => controls.or(locator))
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        description:
          element.ariaLabel ||
          element.innerText ||
          element.outerHTML.slice(0, 160),
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
}

/** Describes each visible control that has no accessible name or is smaller than 44 × 44. */
export async function findAccessibilityProblems(page: Page) {
  const [controls, unnamedControls] = await Promise.all([
    listControls(page),
    listControls(page, { name: /^$/ }),
  ]);
  return [
    ...unnamedControls.map(
      ({ description }) => `${description} has no accessible name`,
    ),
    ...controls
      .filter(
        ({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE_PX,
      )
      .map(
        ({ description, width, height }) =>
          `"${description}" is ${width} × ${height}`,
      ),
  ];
}
