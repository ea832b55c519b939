import type { Adapters } from '@/adapters/adapter.types';
import { createEstimateCache } from '@/lib/estimate/estimateCache';
import { createFormatter } from '@/lib/format/formatter';

import { createProjectService } from './project.service';
import { createRecordService } from './record.service';

export type Services = ReturnType<typeof createServices>;

export function createServices(adapters: Adapters) {
  const records = createRecordService(adapters.storage);
  return {
    adapters,
    records,
    projects: createProjectService(records),
    estimates: createEstimateCache(),
    formatter: createFormatter(adapters.locale),
  };
}
