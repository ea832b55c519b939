import { expect, type Locator, type Page } from '@playwright/test';

import type { StorageEntry } from '@/adapters/adapter.types';
import type { ProjectContents } from '@/types/project.types';
import type { PreviewOptions } from '@dev/preview/previewOptions';
import { buildStoredEntries } from '@dev/testing/storedEntries';

const SETTLE_FRAME_COUNT = 5;

interface AppSetup {
  path?: string;
  projects?: readonly ProjectContents[];
  /** Stored after `projects`, so an entry can replace one of their records. */
  entries?: readonly StorageEntry[];
  options?: PreviewOptions;
}

function mergePreviewOptions(options: PreviewOptions) {
  window.previewOptions = { ...window.previewOptions, ...options };
}

/** Applies to every later page load. */
export const presetPreviewOptions = (page: Page, options: PreviewOptions) =>
  page.addInitScript(mergePreviewOptions, options);

/** Applies to the running app. */
export const setPreviewOptions = (page: Page, options: PreviewOptions) =>
  page.evaluate(mergePreviewOptions, options);

/** Starts the app. Storage is filled once, so `page.reload()` acts as a restart. */
export async function openApp(
  page: Page,
  { path = '/', projects = [], entries = [], options = {} }: AppSetup = {},
) {
  await presetPreviewOptions(page, options);
  await page.addInitScript(
    (storedEntries) => {
      if (location.protocol === 'about:' || sessionStorage.getItem('isSeeded')) return;
      sessionStorage.setItem('isSeeded', 'true');
      for (const [key, value] of storedEntries) localStorage.setItem(key, value);
    },
    [...buildStoredEntries(projects), ...entries],
  );
  await page.goto(new URL(path, process.env.PREVIEW_URL).href);
}

export async function openProject(page: Page, contents: ProjectContents, setup: AppSetup = {}) {
  await openApp(page, { projects: [contents], path: `/projects/${contents.project.id}`, ...setup });
  await page.getByTestId('total-headline').waitFor();
}

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const getField = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true });
/** Screens below the current one stay in the document, hidden. */
export const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

/** The keyboard, a sheet or a scroll can start to move the control a few frames after an action. */
async function tapSettledControl(control: Locator) {
  await control.hover({ trial: true });
  await control.page().evaluate(async (frameCount) => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1)
      await new Promise(requestAnimationFrame);
  }, SETTLE_FRAME_COUNT);
  await control.tap();
}

export const tapButton = (page: Page, name: string | RegExp) =>
  tapSettledControl(getButton(page, name));
export const selectOption = (page: Page, name: string | RegExp) =>
  tapSettledControl(page.getByRole('radio', { name, exact: true }));

/** Fills fields by their accessible names, in order. */
export async function fillFields(page: Page, textsByName: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByName)) await getField(page, name).fill(text);
}

export async function hideKeyboard(page: Page) {
  await page.evaluate(() => {
    if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
  });
  await expect(page.locator('#keyboard')).toBeHidden();
}

export async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error('locator must match a visible element');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
