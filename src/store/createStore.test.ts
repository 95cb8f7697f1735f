import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { createFakeServices } from '../../test/support/fakeServices';
import { showErrorToast } from '../utils/toast';
import { createStore } from './createStore';

jest.mock('../utils/toast');

const slice = createSlice({
  name: 'notes',
  initialState: { byId: {} },
  reducers: {
    setNote: (state, { payload: [id, text] }) => void (state.byId[id] = text),
    removeNote: (state, { payload: id }) => void delete state.byId[id],
  },
});
const { setNote, removeNote } = slice.actions;

let services;

function openStore(migrations = []) {
  const storedFields = { byId: { schema: z.string(), isCollection: true, migrations } };
  return createStore([{ slice, storedFields }], services);
}

async function saveAction(store, action) {
  store.dispatch(action);
  await store.saveChanges();
}

async function readStoredNotes(migrations) {
  return (await openStore(migrations)).getState().notes.byId;
}

beforeEach(() => {
  jest.clearAllMocks();
  services = createFakeServices();
});

test('writes only the record that changed', async () => {
  await saveAction(await openStore(), setNote(['a', 'first']));
  services.recordStorage.write.mockClear();

  await saveAction(await openStore(), setNote(['b', 'second']));

  expect(services.recordStorage.write.mock.calls).toEqual([
    ['notes/byId/b', '{"version":1,"value":"second"}'],
  ]);
});

test.each([
  ['truncated', '{"version":1,"val'],
  ['of the wrong shape', '{"version":1,"value":7}'],
  ['from a newer release', '{"version":2,"value":"text"}'],
])('a record that is %s is skipped and left in storage', async (_description, text) => {
  await saveAction(await openStore(), setNote(['intact', 'kept']));
  services.recordStorage.texts.set('notes/byId/damaged', text);

  expect(await readStoredNotes()).toEqual({ intact: 'kept' });
  expect(services.recordStorage.texts.get('notes/byId/damaged')).toBe(text);
});

test('a record from an older release passes through each migration in order', async () => {
  await saveAction(await openStore(), setNote(['a', 'v1']));

  expect(await readStoredNotes([(text) => `${text} v2`, (text) => `${text} v3`])).toEqual({
    a: 'v1 v2 v3',
  });
});

test("two writers keep each other's records", async () => {
  const [firstStore, secondStore] = [await openStore(), await openStore()];
  await saveAction(firstStore, setNote(['a', 'first']));
  await saveAction(secondStore, setNote(['b', 'second']));

  expect(await readStoredNotes()).toEqual({ a: 'first', b: 'second' });
});

test("loading changes applies another writer's removal", async () => {
  const firstStore = await openStore();
  await saveAction(firstStore, setNote(['a', 'first']));
  await saveAction(await openStore(), removeNote('a'));

  await firstStore.loadChanges();

  expect(firstStore.getState().notes.byId).toEqual({});
});

test('a write to full storage shows an error', async () => {
  services.recordStorage.write.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await saveAction(await openStore(), setNote(['a', 'first']));

  expect(showErrorToast).toHaveBeenCalledWith(expect.stringContaining('Could not save'));
});

test('a failed write is retried with the next change', async () => {
  const store = await openStore();
  services.recordStorage.write.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await saveAction(store, setNote(['a', 'first']));

  await saveAction(store, setNote(['b', 'second']));

  expect(await readStoredNotes()).toEqual({ a: 'first', b: 'second' });
});

test('deleting all local data also discards a write that is still queued', async () => {
  const store = await openStore();
  store.dispatch(setNote(['a', 'first']));

  await store.deleteAllLocalData();

  expect(store.getState().notes.byId).toEqual({});
  expect(services.recordStorage.texts.size).toBe(0);
});
