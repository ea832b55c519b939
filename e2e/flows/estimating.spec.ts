import { expect, test } from '@playwright/test';

import { buildProject, buildRectangleRoom, buildWalls } from '@dev/testing/builders';

import {
  fillFields,
  getField,
  getText,
  openApp,
  openProject,
  selectOption,
  tapButton,
} from '../support/app';

test('acceptance 1: a fresh install shows the empty state with two buttons', async ({ page }) => {
  await openApp(page);
  await expect(getText(page, 'No projects yet')).toBeVisible();
  await expect(getText(page, 'New project')).toBeVisible();
  await expect(getText(page, 'Quick calculator')).toBeVisible();
});

test('acceptance 2: 10 ft 6 in by 12 ft 0 in is 126.00 sq ft', async ({ page }) => {
  await openApp(page);
  await getText(page, 'Quick calculator').tap();
  await fillFields(page, {
    'Length, feet': '10',
    'Length, inches': '6',
    'Width, feet': '12',
    'Width, inches': '0',
  });
  await expect(page.getByTestId('calculator-area')).toHaveText('126.00 sq ft');
});

test('acceptance 3: a 10 × 10 ft room at 4.00 with 10% costs $440.00, also after a restart', async ({
  page,
}) => {
  await openApp(page);
  await tapButton(page, 'New project');
  await fillFields(page, { Name: 'Loft', 'Price per sq ft': '4.00' });
  await tapButton(page, 'Create project');
  await tapButton(page, 'Add room');
  await fillFields(page, { 'Length, feet': '10', 'Width, feet': '10' });
  await tapButton(page, 'Save room');
  await expect(page.getByTestId('total-headline')).toHaveText('$440.00');
  await openApp(page);
  await expect(getText(page, '$440.00')).toBeVisible();
});

test('acceptance 4: 3 × 4 m shows as 129.17 sq ft after the display unit changes', async ({
  page,
}) => {
  await openProject(page, buildProject());
  await tapButton(page, 'Add room');
  await fillFields(page, { Length: '3', Width: '4' });
  await tapButton(page, 'Hide keyboard');
  await tapButton(page, 'Show areas in: sq m');
  await selectOption(page, /^Square feet/);
  await expect(page.getByTestId('room-net')).toHaveText('129.17 sq ft');
});

test('acceptance 6: 4 × 4 m is 19.36 sq m gross with exterior walls, and 18.92 with one shared', async ({
  page,
}) => {
  await openProject(page, buildProject({}, [buildRectangleRoom(4000, 4000)]));
  await tapButton(page, /^Room,/);
  await tapButton(page, /^Walls/);
  await selectOption(page, 'Exterior');
  await expect(getField(page, 'Thickness')).toHaveValue('200');
  await expect(page.getByTestId('room-gross')).toHaveText('19.36 sq m');
  await tapButton(page, /^Side A/);
  await selectOption(page, 'Shared');
  await expect(page.getByTestId('room-gross')).toHaveText('18.92 sq m');
});

test('acceptance 7: 100 sq m gross with a 25% load factor is 125 sq m', async ({ page }) => {
  await openProject(
    page,
    buildProject({}, [buildRectangleRoom(9600, 9600, { walls: buildWalls(4, 200) })]),
  );
  await tapButton(page, 'Area basis: Net');
  await selectOption(page, /^Loaded/);
  await fillFields(page, { 'Load factor': '25' });
  await tapButton(page, 'Apply');
  await expect(page.getByTestId('total-area')).toHaveText('125.00 sq m');
});

test('acceptance 8: "Save as project" opens a project with the calculated room', async ({
  page,
}) => {
  await openApp(page, { path: '/calculator' });
  await selectOption(page, 'm');
  await fillFields(page, { Length: '5', Width: '5' });
  await tapButton(page, 'Done');
  await tapButton(page, 'Save as project');
  await expect(getText(page, '1 room · Saved')).toBeVisible();
  await expect(page.getByTestId('total-area')).toHaveText('25.00 sq m');
});

test('rooms can be entered with the keypad and its toolbar alone', async ({ page }) => {
  await openProject(page, buildProject());
  await tapButton(page, 'Add room');
  for (const length of ['3', '5']) {
    await expect(getField(page, 'Length')).toBeFocused();
    await page.keyboard.type(length);
    await tapButton(page, 'Next');
    await expect(getField(page, 'Width')).toBeFocused();
    await page.keyboard.type('4');
    await tapButton(page, 'Save and add another');
  }
  await expect(getField(page, 'Room name')).toHaveValue('Room 3');
  await tapButton(page, 'Close');
  await expect(page.getByTestId('total-area')).toHaveText('32.00 sq m');
});

test('typing after a tap replaces the number in a field', async ({ page }) => {
  await openProject(page, buildProject({}, [buildRectangleRoom(4000, 4000)]));
  await tapButton(page, /^Room,/);
  await getField(page, 'Length').tap();
  await page.keyboard.type('6');
  await expect(getField(page, 'Length')).toHaveValue('6');
});

test('a typed feet mark moves on to the inches', async ({ page }) => {
  await openApp(page, { path: '/calculator' });
  await getField(page, 'Length, feet').tap();
  await page.keyboard.type("10'6");
  await expect(getField(page, 'Length, feet')).toHaveValue('10');
  await expect(getField(page, 'Length, inches')).toHaveValue('6');
});

test.describe('on a 320 × 568 screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a new room shows its focused length', async ({ page }) => {
    await openProject(page, buildProject({ displayUnit: 'ftin' }));
    await tapButton(page, 'Add room');
    await getText(page, 'Next').waitFor();
    await expect(getField(page, 'Length, feet')).toBeInViewport({ ratio: 1 });
  });

  test('a sheet scrolls to the error that blocks saving', async ({ page }) => {
    await openApp(page);
    await tapButton(page, 'New project');
    await expect(getField(page, 'Name')).toBeFocused();
    await selectOption(page, 'Gross');
    await tapButton(page, 'Create project');
    await expect(getText(page, 'Enter a name')).toBeInViewport();
  });

  test('the focused field and the cost stay above the keyboard', async ({ page }) => {
    await openProject(page, buildProject({ displayUnit: 'ftin', pricePerUnit: '4' }));
    await tapButton(page, 'Add room');
    await fillFields(page, { 'Length, feet': '10', 'Width, feet': '10' });
    await expect(getField(page, 'Width, feet')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('room-cost')).toBeInViewport({ ratio: 1 });
  });
});
