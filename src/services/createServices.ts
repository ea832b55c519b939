import type { Adapters } from '@/adapters/adapter.types';
import { createEstimateCache } from '@/lib/estimate/estimateCache';
import { createFormatter } from '@/lib/format/formatter';

import { createAccountService } from './account.service';
import { createApiService } from './api.service';
import { createProjectService } from './project.service';
import { createRecordService } from './record.service';
import { createShareService } from './share.service';

export type Services = ReturnType<typeof createServices>;

export function createServices(adapters: Adapters) {
  const records = createRecordService(adapters.storage);
  const api = createApiService(adapters);
  return {
    adapters,
    records,
    api,
    accounts: createAccountService(api, adapters.secureStorage),
    shares: createShareService(api),
    projects: createProjectService(records),
    estimates: createEstimateCache(),
    formatter: createFormatter(adapters.locale),
  };
}
