import { expect, test, type Page } from '@playwright/test';

import { getProjectKey } from '@/services/storageKeys';
import type { Project, ProjectContents } from '@/types/project.types';
import { HOUSE } from '@dev/sampleProjects';

import { getCenter, openProject } from '../support/app';
import { buildLargeProject } from '../support/extremeProjects';
import { dragFinger, pressFingers } from '../support/touch';

const getHandleCenter = (page: Page, label: string) =>
  getCenter(page.getByTestId(`drag-handle-${label}`));

async function readStoredLabels(page: Page, { project, rooms }: ProjectContents) {
  const value = await page.evaluate((key) => localStorage.getItem(key), getProjectKey(project.id));
  const { data } = JSON.parse(value ?? '') as { data: Project };
  return data.roomOrder.map((roomId) => rooms.find(({ id }) => id === roomId)?.label);
}

test('dragging a handle moves the room', async ({ page }) => {
  await openProject(page, HOUSE);
  const firstPosition = await getHandleCenter(page, 'Living room');
  await dragFinger(page, firstPosition, await getHandleCenter(page, 'Main bedroom'));
  await expect
    .poll(() => readStoredLabels(page, HOUSE))
    .toEqual(['Kitchen', 'Main bedroom', 'Living room', 'Hall']);
  await expect.poll(() => getHandleCenter(page, 'Kitchen')).toEqual(firstPosition);
});

test('holding a room at the bottom edge scrolls it to the end of the list', async ({ page }) => {
  const contents = buildLargeProject(30);
  await openProject(page, contents);
  const start = await getHandleCenter(page, 'Room 1');
  const finger = await pressFingers(page, start);
  await finger.moveTo({ x: start.x, y: 800 });
  await expect(page.getByTestId('drag-handle-Room 30')).toBeInViewport();
  await finger.release();
  await expect.poll(async () => (await readStoredLabels(page, contents)).at(-1)).toBe('Room 1');
});
