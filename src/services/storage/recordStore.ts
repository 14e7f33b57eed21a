import Joi from 'joi';

import type { EnumerableKeyValueStorage, KeyValueStorage } from './keyValueStorage';
import { parseJson } from '../../utils/parseJson';

const FORMAT_VERSION = 1;

/** Versioned, validated records of one type. Every method rejects when the storage fails. */
export interface RecordStore<T> {
  /** Resolves to `null` when the record is missing or invalid. An invalid record stays stored. */
  readRecord(id: string): Promise<T | null>;
  writeRecord(id: string, record: T): Promise<void>;
  deleteRecord(id: string): Promise<void>;
}

function getStorageKey(collection: string, id: string): string {
  return `${collection}/${id}`;
}

/** Each record has its own key, so one unreadable record cannot affect another. */
export function createRecordStore<T>(
  storage: KeyValueStorage,
  collection: string,
  schema: Joi.Schema<T>,
): RecordStore<T> {
  const envelopeSchema = Joi.object<{ version: number; data: T }>({
    version: Joi.valid(FORMAT_VERSION),
    data: schema,
  });

  return {
    async readRecord(id) {
      const json = await storage.getItem(getStorageKey(collection, id));
      return json === null ? null : (parseJson(json, envelopeSchema)?.data ?? null);
    },
    writeRecord(id, record) {
      const json = JSON.stringify({ version: FORMAT_VERSION, data: record });
      return storage.setItem(getStorageKey(collection, id), json);
    },
    deleteRecord(id) {
      return storage.removeItem(getStorageKey(collection, id));
    },
  };
}

export async function listRecordIds(
  storage: EnumerableKeyValueStorage,
  collection: string,
): Promise<string[]> {
  const prefix = getStorageKey(collection, '');
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
