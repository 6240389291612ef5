import type { KeyValueStorage } from '@/storage/KeyValueStorage';

/** Android writes a larger value, and then cannot read it. */
const MAX_READ_BYTE_COUNT = 2 * 1024 * 1024;

/** The share of its keys that a failing call still changes. On iOS a failed write stays readable. */
export const APPLIED_FRACTIONS = [0, 0.5, 1] as const;

interface StorageFault {
  /** The number of calls that succeed before the failing one. */
  callIndex: number;
  appliedFraction: number;
  /** Whether every later call fails too, without effect, as if the process had ended. */
  isCrash: boolean;
}

export function createFakeKeyValueStorage(initialEntries: Iterable<[string, string]> = []) {
  const entries = new Map(initialEntries);
  let fault: StorageFault | null = null;
  let callCount = 0;

  function runCall<Item, Result>(items: Item[], handleItem: (item: Item) => Result) {
    const callIndex = callCount++;
    if (!fault || callIndex < fault.callIndex || (callIndex > fault.callIndex && !fault.isCrash)) {
      return items.map(handleItem);
    }
    if (callIndex === fault.callIndex) {
      items.slice(0, Math.floor(items.length * fault.appliedFraction)).forEach(handleItem);
    }
    throw new Error(`Injected failure in storage call ${callIndex}`);
  }

  function readValue(key: string) {
    const value = entries.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READ_BYTE_COUNT) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  function writeEntry([key, value]: [string, string]) {
    // Native storage holds UTF-8, which cannot represent half of a surrogate pair.
    const bytes = Buffer.from(value);
    entries.set(key, bytes.toString());
    storage.writtenByteCount += bytes.length;
  }

  const methods: KeyValueStorage = {
    getAllKeys: async () => runCall([...entries.keys()], (key) => key),
    getItem: async (key) => runCall([key], readValue)[0] ?? null,
    multiGet: async (keys) => runCall(keys, (key) => [key, readValue(key)] as const),
    setItem: async (key, value) => void runCall([[key, value]], writeEntry),
    async multiSet(newEntries) {
      if (newEntries.length === 0) throw new Error('multiSet requires at least one entry');
      runCall(newEntries, writeEntry);
    },
    multiRemove: async (keys) => void runCall(keys, (key) => entries.delete(key)),
  };

  const storage = {
    ...methods,
    entries,
    writtenByteCount: 0,
    /** Replaces the fault, and counts calls from 0 again. */
    setFault(newFault: StorageFault | null) {
      fault = newFault;
      callCount = 0;
    },
    getCallCount: () => callCount,
  };
  return storage;
}
