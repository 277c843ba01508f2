import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const PHONE = { width: 390, height: 844 };

const VARIANTS = {
  light: { viewport: PHONE, colorScheme: 'light', language: 'en' },
  dark: { viewport: PHONE, colorScheme: 'dark', language: 'en' },
  'narrow-es': {
    viewport: { width: 320, height: 640 },
    colorScheme: 'light',
    language: 'es',
  },
  tablet: {
    viewport: { width: 1024, height: 768 },
    colorScheme: 'light',
    language: 'en',
  },
} as const;

type VariantName = keyof typeof VARIANTS;

const variantNames = (process.env.SCREENSHOT_VARIANTS?.split(',') ??
  Object.keys(VARIANTS)) as VariantName[];

async function applyVariant(page: Page, variantName: VariantName) {
  const { viewport, colorScheme, language } = VARIANTS[variantName];
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async nextLanguage => {
    await window.changePreviewLanguage(nextLanguage);
    await document.fonts.ready;
    // Measured layouts take a frame to be reported and another to be applied.
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, language);
}

async function listAccessibilityProblems(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // react-native-web removes the role of a modal that another modal covers.
    .exclude('[aria-modal]:not([role])')
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`,
    );
}

/** Saves screenshots/<name>.<variant>.png for each variant, and checks the screen with axe. */
export async function captureScreen(page: Page, name: string) {
  await page.mouse.move(0, 0);
  for (const variantName of variantNames) {
    await applyVariant(page, variantName);
    await page.screenshot({ path: `screenshots/${name}.${variantName}.png` });
  }
  await applyVariant(page, 'light');
  expect
    .soft(await listAccessibilityProblems(page), `axe findings on ${name}`)
    .toEqual([]);
}
