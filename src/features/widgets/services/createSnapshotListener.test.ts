import { mergeImport, replaceWithImport } from '@/domain/backup/importChanges';
import { parseImportFile } from '@/domain/backup/parseImportFile';
import {
  addDeposit,
  deleteDeposit,
  editDeposit,
  transferSavings,
} from '@/domain/deposits/depositChanges';
import { SNAPSHOT_PATH } from '@/domain/snapshot/snapshotPaths';
import { updateSettings } from '@/domain/updateSettings';
import { patchWishes } from '@/domain/wishes/batchChanges';
import { addWish, deleteWishes, editWish, moveWish } from '@/domain/wishes/wishChanges';
import { deleteAllData } from '@/features/settings/services/deleteAllData';
import { buildData, buildDeposit, buildWish, buildWishInput } from '@test/builders';
import { toBytes } from '@test/fakes/createFakeFileStore';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { startRuntime } from '@test/fakes/startRuntime';

import { createSnapshotListener } from './createSnapshotListener';

const DATA = buildData({
  wishes: [buildWish(), buildWish({ id: 'wish-2', title: 'Bike', sortIndex: 1 })],
  deposits: [buildDeposit()],
});
const WISH_INPUT = buildWishInput({
  title: 'Tent',
  images: ['images/tent.jpg'],
  targetMinor: 60_000,
});
const DEPOSIT_INPUT = { amountMinor: 60_000, note: '', date: '2027-01-09' };
const TRANSFER = { sourceWishId: 'wish-1', destinationWishId: 'wish-2', amountMinor: 12_000 };

function parseCsv(context) {
  return parseImportFile(toBytes('title,target,saved\nLamp,100,40'), {
    ...context,
    defaultCurrency: 'USD',
  });
}

function setTheme(runtime, theme) {
  return runtime.commitAndWait((data) => updateSettings(data, { theme }));
}

/** Returns the snapshots of the file, the widgets and the watch, in that order. */
function listSnapshots({ services }) {
  const { documentFiles, widgets, watch } = services;
  return [JSON.parse(documentFiles.readText(SNAPSHOT_PATH)), widgets.snapshot, watch.snapshot];
}

function expectSnapshots(runtime, expectedFields) {
  expect(listSnapshots(runtime)).toMatchObject([expectedFields, expectedFields, expectedFields]);
}

it('publishes after a successful load', async () => {
  expectSnapshots(await startRuntime(DATA), {
    wishes: [{ title: 'Camera', percent: 25 }, { title: 'Bike' }],
  });
});

it.each([
  [
    'adding a wish',
    (data, context) => addWish(data, 'wish-3', WISH_INPUT, 0, context),
    [{ title: 'Tent' }, {}, {}],
  ],
  [
    'editing a wish',
    (data, context) => editWish(data, 'wish-1', WISH_INPUT, context),
    [{ title: 'Tent', thumbUri: 'images/tent.jpg', percent: 50 }, {}],
  ],
  ['deleting a wish', (data) => deleteWishes(data, ['wish-1']), [{ title: 'Bike' }]],
  [
    'reordering',
    (data) => moveWish(data, { id: 'wish-2', neighborId: 'wish-1', side: 'before' }),
    [{ title: 'Bike' }, { title: 'Camera' }],
  ],
  [
    'pinning',
    (data, context) => patchWishes(data, ['wish-2'], { pinned: true }, context),
    [{ title: 'Bike', pinned: true }, {}],
  ],
  [
    'changing a state',
    (data, context) => patchWishes(data, ['wish-1'], { state: 'owned' }, context),
    [{ state: 'owned' }, {}],
  ],
  [
    'adding a deposit',
    (data, context) => addDeposit(data, 'wish-1', DEPOSIT_INPUT, context),
    [{ percent: 75 }, {}],
  ],
  [
    'editing a deposit',
    (data) => editDeposit(data, 'deposit-1', DEPOSIT_INPUT),
    [{ percent: 50 }, {}],
  ],
  ['deleting a deposit', (data) => deleteDeposit(data, 'deposit-1'), [{ savedMinor: 0 }, {}]],
  [
    'moving savings',
    (data, context) => transferSavings(data, TRANSFER, context),
    [{ percent: 15 }, { percent: 10 }],
  ],
  [
    'a replacing import',
    (data, context) => replaceWithImport(data, parseCsv(context), context),
    [{ title: 'Lamp', percent: 40 }],
  ],
])('publishes after %s', async (_description, change, expectedWishes) => {
  const runtime = await startRuntime(DATA);
  await runtime.commitAndWait(change);
  expectSnapshots(runtime, { wishes: expectedWishes });
});

it('publishes after a merging import', async () => {
  const runtime = await startRuntime(DATA);
  await runtime.commitAndWait((data, context) => mergeImport(data, parseCsv(context), context));
  const importedWish = expect.objectContaining({ title: 'Lamp', percent: 40 });
  expectSnapshots(runtime, { wishes: expect.arrayContaining([importedWish]) });
});

it.each([
  { language: 'ja' },
  { theme: 'rose' },
  { accent: 'blue' },
  { appearance: 'dark' },
  { widgetJarWishId: 'wish-2' },
])('publishes after the setting %j', async (patch) => {
  const runtime = await startRuntime(DATA);
  await runtime.commitAndWait((data) => updateSettings(data, patch));
  expectSnapshots(runtime, patch);
});

it('publishes an empty snapshot after Delete all data', async () => {
  const runtime = await startRuntime(DATA);
  await deleteAllData(runtime);
  expectSnapshots(runtime, { wishes: [] });
});

it('does not publish a change that failed to save', async () => {
  const runtime = await startRuntime(DATA);
  runtime.services.repository.failures.failOnce('saveData');
  await setTheme(runtime, 'rose');
  expectSnapshots(runtime, { theme: 'sakura' });
});

it('does not publish after a failed load', async () => {
  const services = createFakeServices();
  services.repository.loadData = async () => ({ status: 'failed', errorCode: 'readFailed' });
  expect(listSnapshots(await startRuntime(DATA, services))).toEqual([null, null, null]);
});

describe.each([
  ['documentFiles', 'writeFile', ['sakura', 'rose', 'rose']],
  ['widgets', 'publishSnapshot', ['rose', 'sakura', 'rose']],
  ['watch', 'publishSnapshot', ['rose', 'rose', 'sakura']],
])('when %s.%s fails', (serviceName, methodName, expectedThemes) => {
  let runtime;

  beforeEach(async () => {
    runtime = await startRuntime(DATA);
    runtime.services[serviceName].failures.failAlways(methodName);
    await setTheme(runtime, 'rose');
  });

  it('keeps its old snapshot and updates the other destinations', () => {
    expect(listSnapshots(runtime).map((snapshot) => snapshot.theme)).toEqual(expectedThemes);
  });

  it('retries with the next change', async () => {
    runtime.services[serviceName].failures.clearFailures();
    await runtime.commitAndWait((data) => deleteDeposit(data, 'deposit-1'));
    expectSnapshots(runtime, { theme: 'rose' });
  });

  it('rejects, so that a direct caller can report it', async () => {
    const publishSnapshot = createSnapshotListener(runtime.services);
    await expect(publishSnapshot({ data: DATA, previousData: null })).rejects.toThrow(methodName);
  });
});
