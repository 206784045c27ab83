import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { tap } from './climb';

/** Taps a button that opens the file picker, and picks a file with this name and content. */
export async function chooseFile(
  page: Page,
  opener: string | RegExp,
  name: string,
  content: string | Buffer,
  mimeType = 'application/octet-stream',
) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, opener);
  await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from(content) });
}

/** Taps a button that saves a file, and gives that file. */
export async function download(page: Page, opener: string | RegExp) {
  const started = page.waitForEvent('download');
  await tap(page, opener);
  const file = await started;
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}
