import { test, type Page } from '@playwright/test';

import type { Unit } from '@/types/value.types';
import { buildPolygonRoom, buildProject } from '@dev/testing/builders';

import {
  fillFields,
  getCenter,
  openApp,
  openProject,
  selectOption,
  tapButton,
} from '../support/app';
import { describeDevices } from '../support/screenshots';
import { getVertexPoint, offsetPoint, pressFingers, tapOffsets } from '../support/touch';

async function openBlankCanvas(page: Page, displayUnit: Unit) {
  const contents = buildProject({ displayUnit });
  await openApp(page, { projects: [contents], path: `/projects/${contents.project.id}/rooms/new` });
  await selectOption(page, 'Drawn');
}

async function openRoundRoom(page: Page, vertexCount: number, displayUnit: Unit) {
  const vertices = Array.from({ length: vertexCount }, (_, vertexIndex) => ({
    xMm: Math.round(9000 * Math.cos((2 * Math.PI * vertexIndex) / vertexCount)),
    yMm: Math.round(9000 * Math.sin((2 * Math.PI * vertexIndex) / vertexCount)),
  }));
  const room = buildPolygonRoom(vertices, { label: 'Rotunda at the end of the east gallery' });
  await openProject(page, buildProject({ displayUnit }, [room]));
  await tapButton(page, /^Rotunda/);
  await tapButton(page, 'Edit drawing');
}

describeDevices((captureScreen) => {
  test('drawing by taps', async ({ page }) => {
    await openBlankCanvas(page, 'm');
    await captureScreen(page, 'drawing-blank');
    const center = await getCenter(page.getByTestId('drawing-canvas'));
    // prettier-ignore
    await tapOffsets(page, center, [[-100, -90], [100, -90], [100, 30], [0, 30]]);
    await captureScreen(page, 'drawing-open');
    await tapButton(page, 'Shapes');
    await captureScreen(page, 'drawing-shapes');
  });

  test('moving a corner', async ({ page }) => {
    await openBlankCanvas(page, 'm');
    await tapButton(page, 'L-shape');
    await captureScreen(page, 'drawing');
    const innerCorner = await getVertexPoint(page, 3);
    const bottomCorner = await getVertexPoint(page, 4);
    const finger = await pressFingers(page, innerCorner);
    await captureScreen(page, 'drawing-hold');
    await finger.moveTo(offsetPoint(innerCorner, -40, 0));
    await captureScreen(page, 'drawing-drag');
    await finger.moveTo(offsetPoint(bottomCorner, -70, 20));
    await finger.release();
    await captureScreen(page, 'drawing-invalid');
  });

  test('exact lengths', async ({ page }) => {
    await openBlankCanvas(page, 'ftin');
    await tapButton(page, 'L-shape');
    await tapButton(page, 'Type side lengths');
    await fillFields(page, { 'Side A length, feet': '20' });
    await tapButton(page, 'Next');
    await captureScreen(page, 'drawing-length-blank');
    await fillFields(page, { 'Side B length, feet': '1,250' });
    await captureScreen(page, 'drawing-length-error');
    await fillFields(page, { 'Side B length, feet': '10' });
    await tapButton(page, 'Next');
    await fillFields(page, { 'Side C length, feet': '7', 'Side C length, inches': '4' });
    await selectOption(page, '½ inch');
    await captureScreen(page, 'drawing-length');
    await tapButton(page, 'Next');
    await fillFields(page, { 'Side D length, feet': '5', 'Side D length, inches': '10¾' });
    await captureScreen(page, 'drawing-length-finish');
    await tapButton(page, 'Finish');
    await captureScreen(page, 'drawing-typed');
    await tapButton(page, 'Type side lengths');
    await tapButton(page, 'Previous side');
    await fillFields(page, { 'Side F length, feet': '18' });
    await tapButton(page, 'Set');
    await captureScreen(page, 'drawing-overwrite-confirmation');
  });

  test('bay', async ({ page }) => {
    await openBlankCanvas(page, 'ftin');
    await tapButton(page, 'Bay');
    await captureScreen(page, 'drawing-bay-form');
    await fillFields(page, { 'Front, feet': '9' });
    await captureScreen(page, 'drawing-bay-error');
    await fillFields(page, { 'Front, feet': '5' });
    await tapButton(page, 'Draw room with bay');
    await captureScreen(page, 'drawing-bay');
  });

  test('lengths that do not determine the room', async ({ page }) => {
    await openRoundRoom(page, 5, 'm');
    await tapButton(page, 'Type side lengths');
    for (const side of ['A', 'B', 'C', 'D']) {
      await fillFields(page, { [`Side ${side} length`]: '10' });
      await tapButton(page, 'Next');
    }
    await fillFields(page, { 'Side E length': '10' });
    await captureScreen(page, 'drawing-length-undetermined');
  });

  test('40 sides in square millimetres', async ({ page }) => {
    await openRoundRoom(page, 40, 'mm');
    await tapButton(page, 'Select a corner');
    await captureScreen(page, 'drawing-40-sides');
  });

  test('500 sides', async ({ page }) => {
    await openRoundRoom(page, 500, 'm');
    await captureScreen(page, 'drawing-500-sides');
  });
});
