import { screen } from '@testing-library/react-native';

import * as dateFormat from '@/lib/format/dateFormat';
import { HOUSE } from '@dev/sampleProjects';
import { pressButton, renderApp } from '@dev/testing/renderApp';

beforeEach(async () => {
  // React logs every error that a boundary catches.
  const errorSpy = jest.spyOn(console, 'error').mockImplementation();
  const formatSpy = jest.spyOn(dateFormat, 'formatRelativeDay').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await renderApp({ projects: [HOUSE] });
  formatSpy.mockRestore();
  errorSpy.mockRestore();
});

test('a render error shows the error screen', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('"Try again" returns to the projects', async () => {
  await pressButton('Try again');
  expect(await screen.findByText('$3,710.92')).toBeOnTheScreen();
});
