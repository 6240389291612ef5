import times from 'lodash/times';

import type { ChangeContext } from '@/domain/change';
import { type AppData, PRIORITIES } from '@/domain/model';
import { addWish, editWish, type WishInput } from '@/domain/wishes/wishChanges';
import { createDraftImage, deleteDraftImages } from '@/features/images/services/draftImages';
import { saveWish } from '@/features/wishes/services/saveWish';

import { findCategoryId, pickCategoryName } from './categoryCommands';
import type { Command, CommandGenerator, Simulation } from './createSimulation';
import {
  createModelDeposit,
  type Model,
  ModelViolation,
  type ModelWish,
  type ModelWishFields,
  requireWish,
  setWishes,
} from './referenceModel';

const MAX_SIMULATED_WISH_COUNT = 24;
const HOUR_MS = 60 * 60 * 1_000;
const TITLES = ['Camera', '京都 🌸', '=SUM(A1)', 'Sofa, "green"', 'Vélo'];
// The long values make a few wishes span several storage chunks.
const NOTES = ['', 'Two\nlines', '願🌸'.repeat(1_000)];
const LINKS = [null, `https://shop.example.com/${'p'.repeat(7_900)}`];

function pickReminderAt({ random, services }: Simulation) {
  const currentHour = Math.floor(services.clock.now.getTime() / HOUR_MS);
  const date = new Date((currentHour + random.pickInteger(-100, 2_000)) * HOUR_MS);
  return random.pickBoolean(0.5) ? date.toISOString() : null;
}

function pickFields(model: Model, simulation: Simulation, wish?: ModelWish): ModelWishFields {
  const { random } = simulation;
  const reminderAt = wish && random.pickBoolean(0.5) ? wish.reminderAt : pickReminderAt(simulation);
  const keptPhotoNames = wish?.photoNames.filter(() => random.pickBoolean(0.7)).reverse() ?? [];
  return {
    title: random.pickItem(TITLES),
    photoNames: [...times(random.pickInteger(0, 2), random.createId), ...keptPhotoNames].slice(
      0,
      9,
    ),
    targetMinor: random.pickItem([null, 0, 50_000, 120_050]),
    currency:
      wish && random.pickBoolean(0.8) ? wish.currency : random.pickItem(['USD', 'JPY'] as const),
    link: random.pickItem(LINKS),
    notes: random.pickItem(NOTES),
    categoryName: pickCategoryName(model, simulation),
    priority: random.pickItem(PRIORITIES),
    reminderAt,
    repeatInterval: reminderAt ? random.pickItem([null, null, 'weekly', 'monthly'] as const) : null,
    targetDate: random.pickItem([null, '2027-04-03']),
  };
}

/** Does what the editor does: creates drafts for the new photos, saves, and deletes the drafts. */
function createEditorSubmission(
  { photoNames, categoryName, ...fields }: ModelWishFields,
  wish: ModelWish | null,
  applyInput: (data: AppData, input: WishInput, context: ChangeContext) => AppData,
): Command['applyToApp'] {
  return async (runtime) => {
    const savedWish = runtime.store.state.getState().data.wishes.find(({ id }) => id === wish?.id);
    const editorImages = await Promise.all(
      photoNames.map((photoName) => {
        const path = wish && savedWish?.images[wish.photoNames.indexOf(photoName)];
        return path ? { path, isDraft: false } : createDraftImage(runtime.services, photoName);
      }),
    );
    const result = await saveWish(runtime, editorImages, (images) => (data, context) => {
      const categoryId = findCategoryId(data, categoryName);
      return applyInput(data, { ...fields, images, categoryId }, context);
    });
    await deleteDraftImages(runtime.services, editorImages);
    return result;
  };
}

function assertFutureReminder(reminderAt: string | null, now: Date) {
  if (reminderAt !== null && new Date(reminderAt) <= now)
    throw new ModelViolation('reminderInPast');
}

export const generateAddWish: CommandGenerator = (currentModel, simulation) => {
  if (currentModel.wishes.length >= MAX_SIMULATED_WISH_COUNT) return null;
  const { now } = simulation.services.clock;
  const id = simulation.random.createId();
  const fields = pickFields(currentModel, simulation);
  const openingMinor = simulation.random.pickItem([0, 2_500]);
  return {
    applyToModel(model) {
      assertFutureReminder(fields.reminderAt, now);
      const createdAt = now.toISOString();
      const deposits = openingMinor ? [createModelDeposit(openingMinor, createdAt, 'opening')] : [];
      const wish: ModelWish = { ...fields, id, state: 'want', pinned: false, createdAt, deposits };
      setWishes(model, [wish, ...model.wishes]);
    },
    applyToApp: createEditorSubmission(fields, null, (data, input, context) =>
      addWish(data, id, input, openingMinor, context),
    ),
  };
};

export const generateEditWish: CommandGenerator = (currentModel, simulation) => {
  if (currentModel.wishes.length === 0) return null;
  const { now } = simulation.services.clock;
  const wish = simulation.random.pickItem(currentModel.wishes);
  const fields = pickFields(currentModel, simulation, wish);
  return {
    applyToModel(model) {
      if (fields.reminderAt !== wish.reminderAt) assertFutureReminder(fields.reminderAt, now);
      if (fields.currency !== wish.currency && wish.deposits.length > 0) {
        throw new ModelViolation('currencyLocked');
      }
      Object.assign(requireWish(model, wish.id), fields);
    },
    applyToApp: createEditorSubmission(fields, wish, (data, input, context) =>
      editWish(data, wish.id, input, context),
    ),
  };
};
