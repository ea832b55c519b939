import * as z from 'zod';

import type { KeyValueStorage, StorageEntry } from '@/adapters/adapter.types';
import { createTaskQueue } from '@/lib/taskQueue';
import type { UnreadableRecord } from '@/types/storage.types';

import { createKeyIndex, getRecordId } from './storageKeys';

const SCHEMA_VERSION = 1;
/** Bounds the parsing or serialization that runs between two turns of the event loop. */
const BATCH_SIZE = 200;

const envelopeSchema = z.object({
  schemaVersion: z.int().positive(),
  data: z.unknown().optional(),
});

interface ReadResult<Data> {
  recordsById: Map<string, Data>;
  unreadableRecords: UnreadableRecord[];
}

export type RecordService = ReturnType<typeof createRecordService>;

function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batchIndex) =>
    items.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE),
  );
}

function decodeRecord<Data>(
  value: string,
  schema: z.ZodType<Data>,
): { data: Data } | Pick<UnreadableRecord, 'reason'> {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(value));
    if (envelope.schemaVersion > SCHEMA_VERSION) return { reason: 'newerVersion' };
    return { data: schema.parse(envelope.data) };
  } catch {
    return { reason: 'corrupt' };
  }
}

/** Validates `data`, so that a record which could not be read back is never written. */
function encodeRecord<Data>(data: Data, schema: z.ZodType<Data>): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data: schema.parse(data) });
}

/** Versioned, validated records on key-value storage. Operations run in the order of the calls. */
export function createRecordService(storage: KeyValueStorage) {
  const enqueueTask = createTaskQueue();

  async function readBatch<Data>(
    keys: string[],
    schema: z.ZodType<Data>,
    result: ReadResult<Data>,
  ) {
    const valuesByKey = await storage.getItems(keys).catch(() => null);
    if (!valuesByKey && keys.length > 1) {
      // One unreadable value rejects its whole batch. Single reads isolate it.
      for (const key of keys) await readBatch([key], schema, result);
      return;
    }
    for (const key of keys) {
      const id = getRecordId(key);
      const value = valuesByKey?.get(key);
      if (value === null) continue;
      const decoded =
        value === undefined ? ({ reason: 'corrupt' } as const) : decodeRecord(value, schema);
      if ('data' in decoded) result.recordsById.set(id, decoded.data);
      else result.unreadableRecords.push({ id, reason: decoded.reason });
    }
  }

  /** Skips absent keys. Never rejects: a failed read is reported as an unreadable record. */
  function readRecords<Data>(keys: readonly string[], schema: z.ZodType<Data>) {
    return enqueueTask(async () => {
      const result: ReadResult<Data> = { recordsById: new Map(), unreadableRecords: [] };
      for (const batch of splitIntoBatches(keys)) await readBatch(batch, schema, result);
      return result;
    });
  }

  function writeRecords<Data>(
    records: readonly [key: string, data: Data][],
    schema: z.ZodType<Data>,
  ) {
    return enqueueTask(async () => {
      for (const batch of splitIntoBatches(records)) {
        const entries = batch.map(([key, data]): StorageEntry => [key, encodeRecord(data, schema)]);
        await storage.setItems(entries);
      }
    });
  }

  function removeRecords(keys: readonly string[]) {
    return enqueueTask(async () => {
      for (const batch of splitIntoBatches(keys)) await storage.removeItems(batch);
    });
  }

  function readKeyIndex() {
    return enqueueTask(async () => createKeyIndex(await storage.getAllKeys()));
  }

  return { readKeyIndex, readRecords, writeRecords, removeRecords };
}
