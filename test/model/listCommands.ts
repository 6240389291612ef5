import partition from 'lodash/partition';

import { type Wish, WISH_STATES } from '@/domain/model';
import { findAffectedWishes, patchWishes, restoreWishStates } from '@/domain/wishes/batchChanges';
import { deleteWishes, moveWish } from '@/domain/wishes/wishChanges';

import { findCategoryId, pickCategoryName } from './categoryCommands';
import { type CommandGenerator, createCommit, type Simulation } from './createSimulation';
import { type Model, moveItem, requireWish, setWishes } from './referenceModel';

function pickWishIds({ wishes }: Model, { random }: Simulation) {
  return wishes.filter(() => random.pickBoolean(0.15)).map((wish) => wish.id);
}

export const generateDeleteWishes: CommandGenerator = (currentModel, simulation) => {
  const wishIds = pickWishIds(currentModel, simulation);
  return {
    applyToModel(model) {
      const remainingWishes = model.wishes.filter((wish) => !wishIds.includes(wish.id));
      setWishes(model, remainingWishes);
    },
    applyToApp: createCommit((data) => deleteWishes(data, wishIds)),
  };
};

export const generateSetState: CommandGenerator = (currentModel, simulation) => {
  const wishIds = pickWishIds(currentModel, simulation);
  const state = simulation.random.pickItem(['want', ...WISH_STATES] as const);
  const previousStatesById = new Map(
    currentModel.wishes
      .filter((wish) => wishIds.includes(wish.id) && wish.state !== state)
      .map((wish) => [wish.id, wish.state]),
  );
  let previousWishes: Wish[] = [];
  return {
    applyToModel(model) {
      for (const wishId of wishIds) requireWish(model, wishId).state = state;
    },
    applyToApp: createCommit((data, context) => {
      previousWishes = findAffectedWishes(data.wishes, wishIds, { state });
      return patchWishes(data, wishIds, { state }, context);
    }),
    undoCommand: {
      applyToModel(model) {
        for (const wish of model.wishes) wish.state = previousStatesById.get(wish.id) ?? wish.state;
      },
      applyToApp: createCommit((data, context) => restoreWishStates(data, previousWishes, context)),
    },
  };
};

export const generateSetPinned: CommandGenerator = (currentModel, simulation) => {
  const wishIds = pickWishIds(currentModel, simulation);
  const pinned = simulation.random.pickBoolean(0.5);
  return {
    applyToModel(model) {
      const [changedWishes, otherWishes] = partition(
        model.wishes,
        (wish) => wishIds.includes(wish.id) && wish.pinned !== pinned,
      );
      setWishes(model, [...changedWishes.map((wish) => ({ ...wish, pinned })), ...otherWishes]);
    },
    applyToApp: createCommit((data, context) => patchWishes(data, wishIds, { pinned }, context)),
  };
};

export const generateSetCategory: CommandGenerator = (currentModel, simulation) => {
  const wishIds = pickWishIds(currentModel, simulation);
  const categoryName = pickCategoryName(currentModel, simulation);
  return {
    applyToModel(model) {
      for (const wishId of wishIds) requireWish(model, wishId).categoryName = categoryName;
    },
    applyToApp: createCommit((data, context) =>
      patchWishes(data, wishIds, { categoryId: findCategoryId(data, categoryName) }, context),
    ),
  };
};

export const generateMoveWish: CommandGenerator = ({ wishes }, { random }) => {
  if (wishes.length === 0) return null;
  const { id } = random.pickItem(wishes);
  const neighborId = random.pickItem(wishes).id;
  const side = random.pickItem(['before', 'after'] as const);
  return {
    applyToModel(model) {
      const neighbor = requireWish(model, neighborId);
      setWishes(model, moveItem(model.wishes, requireWish(model, id), neighbor, side));
    },
    applyToApp: createCommit((data) => moveWish(data, { id, neighborId, side })),
  };
};
