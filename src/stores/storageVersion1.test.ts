import { calculateProjectEstimate } from '@/lib/estimate/estimate';
import { calculateFigures } from '@/lib/estimate/figures';
import { createMemoryDevice } from '@dev/adapters/memoryAdapters';
import { startStores } from '@dev/testing/startStores';

// Released storage. Every later version must open this file as it is.
import sample from './testing/storageVersion1.json';

const startWithSample = () =>
  startStores(
    createMemoryDevice(Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)])),
  );

test('opens the project with its known totals', async () => {
  const [{ project, rooms }] = await (await startWithSample()).projects.loadAllProjects();
  expect(calculateFigures(project, calculateProjectEstimate(project, rooms))).toMatchObject({
    areas: { net: '36.00', gross: '38.92' },
    quantity: '41.60',
    cost: '2204.00',
  });
});

test('opens the settings', async () => {
  const { settings } = await startWithSample();
  expect(settings.state.getState().settings).toMatchObject({
    defaultCurrency: 'EUR',
    appearance: 'dark',
  });
});

test('opens added and deleted space types', async () => {
  const { spaceTypes } = (await startWithSample()).spaceTypes.state.getState();
  const names = [...spaceTypes.values()].map(({ name }) => name);
  expect(names).toContain('Oak herringbone');
  expect(names).not.toContain('Garage');
});

test('opens the draft', async () => {
  const { drafts } = await startWithSample();
  expect(drafts.state.getState().recoveredDrafts).toMatchObject([
    { label: 'Pantry', length: { text: '2,4' } },
  ]);
});

test("opens the quick calculator's inputs", async () => {
  const { quickCalc } = await startWithSample();
  expect(quickCalc.state.getState().quickCalc).toMatchObject({ lengthMm: 3200.4, price: '4' });
});
