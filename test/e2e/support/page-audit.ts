import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { getScreen } from './locators';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Elements that can scroll sideways, and visible ones that reach past the right edge of the window. */
function findHorizontalOverflow(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('html, body *')]
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .filter((element) => {
        const isScrollable = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
        return (
          (isScrollable && element.scrollWidth > element.clientWidth) ||
          element.getBoundingClientRect().right > innerWidth + 1
        );
      })
      .map((element) => element.textContent.slice(0, 60)),
  );
}

/** Checks what is on screen once it has loaded, and leaves a screenshot of it in test-results. */
export async function auditPage(page: Page, name: string) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.screenshot({ path: test.info().outputPath(`${name.replace(/\W+/g, '-')}.png`), animations: 'disabled' });

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_22_AA_TAGS).analyze();
  const failures = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(failures, `axe violations on ${name}`).toEqual([]);
  expect.soft(await findHorizontalOverflow(page), `horizontal overflow on ${name}`).toEqual([]);
}

/** Loads each path directly, as a reload or a link would, and expects its screen's heading. */
export async function auditScreens(page: Page, pathsByHeading: Record<string, string>) {
  const consoleErrors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(`${page.url()}: ${message.text()}`));

  for (const [heading, path] of Object.entries(pathsByHeading)) {
    await page.goto(path);
    await expect(getScreen(page).getByRole('heading', { level: 1 })).toContainText(heading);
    await auditPage(page, heading);
  }
  expect(consoleErrors).toEqual([]);
}
