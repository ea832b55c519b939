export interface History<Value> {
  past: readonly Value[];
  present: Value;
  future: readonly Value[];
}

const MAX_UNDO_COUNT = 200;

export function createHistory<Value>(present: Value): History<Value> {
  return { past: [], present, future: [] };
}

export function pushHistory<Value>(history: History<Value>, present: Value): History<Value> {
  return { past: [...history.past, history.present].slice(-MAX_UNDO_COUNT), present, future: [] };
}

export function undoHistory<Value>(history: History<Value>): History<Value> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  if (previous === undefined) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redoHistory<Value>(history: History<Value>): History<Value> {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { past: [...history.past, history.present], present: next, future };
}
