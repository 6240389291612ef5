import cloneDeep from 'lodash/cloneDeep';

import type { ExportFormat } from '@/device/interfaces/SharingService';

import {
  createModelDeposit,
  findOtherSide,
  type Model,
  ModelViolation,
  type ModelWish,
  setWishes,
  sumDeposits,
} from './referenceModel';

/** Returns the part of exportedModel that a file of format holds. */
export function readExportedModel(
  exportedModel: Model,
  format: ExportFormat,
  now: Date,
  createId: () => string,
): Model {
  const file = cloneDeep(exportedModel);
  if (format === 'zip') return file;
  for (const wish of file.wishes) wish.photoNames = [];
  if (format === 'json') return file;

  for (const wish of file.wishes) {
    const opening = createModelDeposit(sumDeposits(wish), now.toISOString(), 'opening');
    wish.deposits = opening.amountMinor === 0 ? [] : [opening];
    wish.repeatInterval = null;
    wish.targetDate = null;
  }
  const categoryNames = new Set(file.wishes.flatMap((wish) => wish.categoryName ?? []));
  file.categories = Array.from(categoryNames, (name) => ({ id: createId(), name }));
  return file;
}

/** An imported row stands alone when the other side of its transfer has a different amount. */
function detachUnequalTransfers(model: Model, importedWishes: ModelWish[]) {
  const unequalDeposits = importedWishes
    .flatMap((wish) => wish.deposits)
    .filter((deposit) => {
      const otherSide = findOtherSide(model, deposit);
      return otherSide && otherSide.amountMinor !== -deposit.amountMinor;
    });
  for (const deposit of unequalDeposits) deposit.hasTransferId = false;
}

export function mergeIntoModel(model: Model, file: Model, createId: () => string) {
  const newWishes = file.wishes.filter((wish) => !model.wishes.some(({ id }) => id === wish.id));
  for (const { id, name } of file.categories) {
    const match = model.categories.find((other) => other.name.toLowerCase() === name.toLowerCase());
    const newMembers = newWishes.filter((wish) => wish.categoryName === name);
    const isEmpty = !file.wishes.some((wish) => wish.categoryName === name);
    const isRenamed = model.categories.some((other) => other.id === id);
    if (match) {
      for (const wish of newMembers) wish.categoryName = match.name;
    } else if (newMembers.length > 0 || (isEmpty && !isRenamed)) {
      model.categories.push({ id: isRenamed ? createId() : id, name });
    }
  }
  setWishes(model, [...newWishes, ...model.wishes]);
  detachUnequalTransfers(model, newWishes);
}

export function replaceModel(model: Model, file: Model, format: ExportFormat) {
  if (file.wishes.length === 0) throw new ModelViolation('recordNotFound');
  for (const wish of file.wishes.filter(({ photoNames }) => photoNames.length === 0)) {
    wish.photoNames = model.wishes.find(({ id }) => id === wish.id)?.photoNames ?? [];
  }
  if (format !== 'csv') model.settings = file.settings;
  model.categories = file.categories;
  setWishes(model, file.wishes);
  detachUnequalTransfers(model, file.wishes);
}
