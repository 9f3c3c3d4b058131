import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { REPOSITORY_ROOT } from './builds.js';

export const PHONE_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

const MAX_VIEWPORT_HEIGHT = 2000;
const FAILING_IMPACTS = ['serious', 'critical'];

/** Returns `screenshots/<project>/<spec>/<name>.<suffix>.png`. */
function getOutputPath(name, suffix) {
  const { project, file } = test.info();
  const directory = path.join('screenshots', project.name, path.basename(file, '.spec.js'));
  return path.join(REPOSITORY_ROOT, directory, `${name}.${suffix}.png`);
}

/** A resize reaches React in one frame, `onLayout` in the next, and the screen in the third. */
async function resizeViewport(page, viewport) {
  await page.setViewportSize(viewport);
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameCount = 0; frameCount < 3; frameCount += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Returns the height that the topmost screen or sheet hides by scrolling. */
function measureOverflow(page) {
  return page.evaluate(() => {
    const root = document.querySelector('[aria-modal="true"]') ?? document;
    const overflows = [...root.querySelectorAll('div:not([aria-hidden="true"] *)')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

async function expandViewport(page) {
  const { width, height } = page.viewportSize();
  const contentHeight = height + (await measureOverflow(page));
  await resizeViewport(page, { width, height: Math.min(contentHeight, MAX_VIEWPORT_HEIGHT) });
}

async function checkAccessibility(page, name, disabledRules = []) {
  // Legacy mode runs in the page itself, which saves opening a second page for each check.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(disabledRules)
    .analyze();
  const findings = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(findings, `axe violations in ${name}`).toEqual([]);
}

/**
 * Runs axe and saves the state at each phone size. Content that scrolls on the smallest phone is
 * also saved whole, with the suffix `full`.
 */
export async function capturePhoneScreen(page, name) {
  // A phone scrolls by touch and by screen reader gesture, so keyboard focus does not apply.
  await checkAccessibility(page, name, ['scrollable-region-focusable']);
  for (const viewport of PHONE_VIEWPORTS) {
    await resizeViewport(page, viewport);
    await page.screenshot({ path: getOutputPath(name, viewport.width) });
  }

  if ((await measureOverflow(page)) > 0) {
    await expandViewport(page);
    // A taller viewport switches off the compact layout, so the content can grow again.
    await expandViewport(page);
    await page.screenshot({ path: getOutputPath(name, 'full') });
  }
  await resizeViewport(page, PHONE_VIEWPORTS[0]);
}

/** Runs axe and saves the whole page at its current width, or the viewport around a dialog. */
export async function captureDesktopPage(page, name) {
  await checkAccessibility(page, name);
  await page.evaluate(() => window.scrollTo(0, 0));
  const fullPage = (await page.getByRole('dialog').count()) === 0;
  await page.screenshot({ path: getOutputPath(name, page.viewportSize().width), fullPage });
}
