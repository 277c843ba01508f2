import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../support/actions';

export async function openImports(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, 'Import schedule');
}

export async function chooseFile(page: Page, name: string, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file$/);
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

/** Returns a header and rowCount rows, each with a student of its own. */
export function buildRosterLines(rowCount: number): string[] {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const familyNumber = String(index % 100).padStart(2, '0');
    return `Kid${index} Family${familyNumber},Parent Family${familyNumber},206-555-01${familyNumber},Mon 4-5pm`;
  });
  return ['Student,Parent,Phone,Schedule', ...rows];
}
