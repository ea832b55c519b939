import { createHistory, pushHistory, redoHistory, undoHistory } from './history';

const HISTORY = pushHistory(createHistory('first'), 'second');

it('restores the previous value on undo', () => {
  expect(undoHistory(HISTORY).present).toBe('first');
});

it('restores the undone value on redo', () => {
  expect(redoHistory(undoHistory(HISTORY)).present).toBe('second');
});

it('stays on the first value when there is nothing to undo', () => {
  expect(undoHistory(createHistory('first')).present).toBe('first');
});

it('discards undone values after a new edit', () => {
  expect(redoHistory(pushHistory(undoHistory(HISTORY), 'third')).present).toBe('third');
});

it('keeps the last 200 steps', () => {
  const values = Array.from({ length: 300 }, (_, index) => index);
  expect(values.reduce(pushHistory, createHistory(-1)).past).toHaveLength(200);
});
