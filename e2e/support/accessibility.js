const { expect } = require('@playwright/test');

/** Runs in the page. A control is whatever takes focus or starts a pointer cursor. */
function listUnlabelledControls() {
  const hasPointerCursor = (element) => getComputedStyle(element).cursor === 'pointer';
  const isControl = (element) =>
    element.matches('button, input, textarea, a[href], [tabindex="0"]') ||
    (hasPointerCursor(element) && !hasPointerCursor(element.parentElement));
  const hasRole = (element) => element.matches('button, input, textarea, a[href], [role]');

  return [...document.querySelectorAll('body *')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => isControl(element) && element.getBoundingClientRect().height > 0)
    .filter((element) => !hasRole(element) || !element.getAttribute('aria-label'))
    .map((element) => element.outerHTML.slice(0, 200));
}

async function expectLabelledControls(page) {
  expect(await page.evaluate(listUnlabelledControls), 'controls with no role or no label').toEqual([]);
}

module.exports = { expectLabelledControls };
