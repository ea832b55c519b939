import { screen } from '@testing-library/react-native';

import { HOUSE } from '@dev/sampleProjects';
import {
  fillFields,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '@dev/testing/renderApp';

describe('after every default is changed', () => {
  beforeEach(async () => {
    const device = await renderApp({ path: '/settings', projects: [HOUSE] });
    await pressButton(/^Unit/);
    await selectOption(/^Meters/);
    await pressButton(/^Currency/);
    await fillFields({ 'Search currencies': 'INR' });
    await selectOption(/^Indian rupee/);
    await pressButton(/^Buffer/);
    await selectOption('15%');
    await pressButton('Save');
    await pressButton(/^Area basis/);
    await selectOption(/^Loaded/);
    await pressButton(/^Load factor/);
    await fillFields({ 'Load factor': '25' });
    await pressButton('Save');
    await restartApp(device);
  });

  test('a new project starts with the defaults', async () => {
    await pressButton('New project');
    for (const name of ['sq m', '15%', 'Loaded'])
      expect(screen.getByRole('radio', { name })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Currency: INR' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Load factor')).toHaveDisplayValue('25');
  });

  test('an existing project is unchanged', () => {
    expect(
      screen.getByRole('button', { name: /^Maple Street, \$3,710\.92, 4 rooms · 698\.25 sq ft/ }),
    ).toBeOnTheScreen();
  });
});

test('the appearance is kept after a restart', async () => {
  const device = await renderApp({ path: '/settings' });
  await selectOption('Dark');
  await restartApp(device, '/settings');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
