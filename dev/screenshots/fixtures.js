import path from 'node:path';
import { findAccessibilityProblems } from '../../test/acceptance/accessibility';
import {
  expect,
  test as phoneTest,
} from '../../test/acceptance/support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const ANIMATION_DURATION_MS = 700;

export const test = phoneTest.extend({
  hasSampleData: true,
  startTime: '2027-01-12T09:41',

  /** Saves a picture of the current state, and audits its accessibility. */
  captureState: ({ page }, provideFixture, { project }) =>
    provideFixture(async name => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      });
      expect.soft(await findAccessibilityProblems(page), name).toEqual([]);
    }),
});

export function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}
