import { useMemo, useState } from 'react';

import type { ImportPreview, ProjectPreview } from '@/lib/csv/csvImport.types';
import { changePriceUnit } from '@/lib/csv/projectPreview';
import { runInSlices } from '@/lib/slicedTask';
import { createTaskQueue } from '@/lib/taskQueue';
import type { Unit } from '@/types/value.types';

/** Returns `parsedPreview` with the price units that the user chose. */
export function usePriceUnitChoice(parsedPreview: ImportPreview) {
  const [changesById, setChangesById] = useState<ReadonlyMap<string, ProjectPreview>>(new Map());
  const [pendingCount, setPendingCount] = useState(0);
  // The queue makes the last choice win when a large project is still being recalculated.
  const [enqueueTask] = useState(createTaskQueue);

  const preview = useMemo(
    () => ({
      ...parsedPreview,
      projects: parsedPreview.projects.map((entry) => changesById.get(entry.project.id) ?? entry),
    }),
    [changesById, parsedPreview],
  );

  async function choosePriceUnit(entry: ProjectPreview, unit: Unit) {
    setPendingCount((count) => count + 1);
    const changed = await enqueueTask(() => runInSlices(changePriceUnit(entry, unit)));
    setChangesById((changes) => new Map(changes).set(changed.project.id, changed));
    setPendingCount((count) => count - 1);
  }

  return { preview, choosePriceUnit, isRecalculating: pendingCount > 0 };
}
