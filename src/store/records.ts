import { createNextState } from '@reduxjs/toolkit';
import type { StoredField, StoreModule } from './types';

/** The root state as persistence sees it: slice name, then field name. */
export type SliceStates = Record<string, Record<string, unknown>>;
type Collection = Record<string, unknown>;

/** `key` is `slice/field`, or `slice/field/id` in a collection. No `value` means removed. */
export interface StoredRecord {
  key: string;
  value?: unknown;
}

function parseRecordKey(key: string): { sliceName: string; fieldName: string; id: string } {
  const [sliceName = '', fieldName = '', ...idParts] = key.split('/');
  return { sliceName, fieldName, id: idParts.join('/') };
}

export function findStoredField(modules: StoreModule[], key: string): StoredField | undefined {
  const { sliceName, fieldName } = parseRecordKey(key);
  return modules.find(({ slice }) => slice.name === sliceName)?.storedFields?.[fieldName];
}

function diffCollections(keyPrefix: string, before: Collection, after: Collection): StoredRecord[] {
  return Object.keys({ ...before, ...after })
    .filter((id) => before[id] !== after[id])
    .map((id) => ({ key: `${keyPrefix}/${id}`, value: after[id] }));
}

export function findChangedRecords(
  modules: StoreModule[],
  stateBefore: SliceStates,
  stateAfter: SliceStates,
): StoredRecord[] {
  return modules.flatMap(({ slice, storedFields = {} }) =>
    Object.entries(storedFields).flatMap(([fieldName, { isCollection }]) => {
      const key = `${slice.name}/${fieldName}`;
      const before = stateBefore[slice.name]?.[fieldName];
      const after = stateAfter[slice.name]?.[fieldName];
      if (before === after) return [];
      if (!isCollection) return [{ key, value: after }];
      return diffCollections(key, before as Collection, after as Collection);
    }),
  );
}

export function applyRecords(
  state: SliceStates,
  initialState: SliceStates,
  records: StoredRecord[],
): SliceStates {
  return createNextState(state, (draft) => {
    for (const { key, value } of records) {
      const { sliceName, fieldName, id } = parseRecordKey(key);
      const sliceState = draft[sliceName] ?? {};
      if (!id) sliceState[fieldName] = value ?? initialState[sliceName]?.[fieldName];
      else if (value === undefined) delete (sliceState[fieldName] as Collection)[id];
      else (sliceState[fieldName] as Collection)[id] = value;
    }
  });
}
