import sortBy from 'lodash/sortBy';

import type { AppData, Deposit, Wish } from '@/domain/model';
import { SNAPSHOT_PATH } from '@/domain/snapshot/snapshotPaths';
import { createRepository } from '@/storage/createRepository';
import { buildData } from '@test/builders';
import { readJpegSource } from '@test/fakes/createFakePhotos';

import type { Simulation } from './createSimulation';
import { type Model, type ModelDeposit, type ModelWish, sumDeposits } from './referenceModel';
import { listFutureReminders, SCHEDULED_LIMIT } from './referenceReminders';

export type Invariant = (simulation: Simulation) => void | Promise<void>;

function getAppData({ runtime }: Simulation): AppData {
  return runtime.store.state.getState().data;
}

function projectDeposit({ id, wishId, transferId, ...fields }: Deposit): ModelDeposit {
  return { depositType: undefined, ...fields, hasTransferId: transferId !== undefined };
}

function projectWish(wish: Wish, simulation: Simulation): ModelWish {
  const { categories, deposits } = getAppData(simulation);
  const { files } = simulation.services.documentFiles;
  const { sortIndex, notificationId, updatedAt, stateChangedAt, ...visibleFields } = wish;
  const { images, categoryId, reminderRepeat, targetDate, ...fields } = visibleFields;
  return {
    ...fields,
    photoNames: images.map((path) => readJpegSource(files.get(path) ?? new Uint8Array())),
    categoryName: categoryId && categories.find(({ id }) => id === categoryId)!.name,
    repeatInterval: reminderRepeat?.interval ?? null,
    targetDate: targetDate ?? null,
    deposits: deposits.filter(({ wishId }) => wishId === wish.id).map(projectDeposit),
  };
}

/** Omits what the user cannot observe: category ids, and the stored order of deposits. */
export function toComparableModel({ wishes, categories, settings }: Model) {
  return {
    wishes: wishes.map((wish) => ({ ...wish, deposits: sortBy(wish.deposits, 'createdAt') })),
    categoryNames: categories.map(({ name }) => name),
    settings,
  };
}

export function projectAppData(simulation: Simulation) {
  const { wishes, categories, settings } = getAppData(simulation);
  const homeWishes = sortBy(wishes, [(wish) => !wish.pinned, 'sortIndex']);
  return toComparableModel({
    wishes: homeWishes.map((wish) => projectWish(wish, simulation)),
    categories: sortBy(categories, 'sortIndex'),
    settings,
  });
}

export function listReferencedImagePaths(simulation: Simulation) {
  return getAppData(simulation).wishes.flatMap((wish) => wish.images);
}

function expectDataToEqualModel(simulation: Simulation) {
  expect(projectAppData(simulation)).toEqual(toComparableModel(simulation.model));
}

async function expectStorageToEqualMemory(simulation: Simulation) {
  const result = await createRepository(simulation.storage).loadData();
  expect(result.status).not.toBe('failed');
  expect(result.status === 'loaded' ? result.data : buildData()).toEqual(getAppData(simulation));
}

export function expectImageFilesToEqualReferences(simulation: Simulation) {
  const { documentFiles, cacheFiles } = simulation.services;
  expect(documentFiles.listPaths('images')).toEqual(listReferencedImagePaths(simulation).sort());
  expect(cacheFiles.listPaths('drafts')).toEqual([]);
}

/** Without permission the app schedules nothing new, but no outdated notification may remain. */
export function expectNotificationsToEqualReminders({ services, model }: Simulation) {
  const scheduled = sortBy([...services.notifications.scheduled.values()], 'date');
  const reminders = listFutureReminders(model, services.clock.now);
  const unmatchedKeys = new Set(
    reminders.map(({ wish, time }) => `${wish.id} ${wish.title} ${time}`),
  );
  const unexpectedNotifications = scheduled.filter(
    ({ wishId, title, date }) => !unmatchedKeys.delete(`${wishId} ${title} ${date.getTime()}`),
  );
  expect(unexpectedNotifications).toEqual([]);

  if (services.notifications.permission !== 'granted') return;
  // Times are compared, because either of two simultaneous reminders may be the 60th.
  expect(scheduled.map(({ date }) => date.getTime())).toEqual(
    reminders.slice(0, SCHEDULED_LIMIT).map(({ time }) => time),
  );
}

export function expectSnapshotsToEqualModel({ services, model }: Simulation) {
  const { theme, accent, appearance, language, widgetJarWishId } = model.settings;
  const snapshotText = services.documentFiles.readText(SNAPSHOT_PATH)!;
  expect(JSON.parse(snapshotText)).toMatchObject({
    wishes: model.wishes.map((wish) => {
      const { id, title, currency, targetMinor, state, pinned } = wish;
      return { id, title, currency, targetMinor, state, pinned, savedMinor: sumDeposits(wish) };
    }),
    theme,
    accent,
    appearance,
    language: language === 'system' ? 'en' : language,
    widgetJarWishId,
  });
  expect(JSON.stringify(services.widgets.snapshot)).toBe(snapshotText);
  expect(JSON.stringify(services.watch.snapshot)).toBe(snapshotText);
}

export const ALL_INVARIANTS: Invariant[] = [
  expectDataToEqualModel,
  expectStorageToEqualMemory,
  expectImageFilesToEqualReferences,
  expectNotificationsToEqualReminders,
  expectSnapshotsToEqualModel,
];
