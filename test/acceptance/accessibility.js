import axe from 'axe-core';

const MIN_TARGET_SIZE = 48;
// The iOS switch is left out, because its whole row is the target.
const CONTROL_SELECTOR =
  ':is(button, input, [role="switch"], [role="radio"], [role="checkbox"]):not(input[role="switch"])';
// Parts of the simulated system, which the preview draws inside the screen.
const SYSTEM_UI_SELECTOR = '.time-dialog-scrim, .time-fields';

/** Returns axe's serious violations and the undersized controls in the app's own screen. */
export async function findAccessibilityProblems(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    exclude =>
      window.axe.run(
        { include: '#screen', exclude },
        { iframes: false, resultTypes: ['violations'] },
      ),
    SYSTEM_UI_SELECTOR,
  );
  const controls = await page
    .locator(`#screen ${CONTROL_SELECTOR}:visible`)
    .evaluateAll(
      (elements, exclude) =>
        elements
          .filter(
            element => !element.closest(`${exclude}, [aria-hidden="true"]`),
          )
          .map(element => ({
            html: element.outerHTML,
            size: Math.min(element.offsetWidth, element.offsetHeight),
          })),
      SYSTEM_UI_SELECTOR,
    );
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ...controls
      .filter(({ size }) => size < MIN_TARGET_SIZE)
      .map(({ html, size }) => `target size ${size}: ${html}`),
  ];
}
