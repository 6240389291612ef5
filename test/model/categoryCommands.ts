import {
  addCategory,
  deleteCategory,
  moveCategory,
  renameCategory,
} from '@/domain/categories/categoryChanges';
import type { AppData } from '@/domain/model';

import { type CommandGenerator, createCommit, type Simulation } from './createSimulation';
import { type Model, ModelViolation, moveItem } from './referenceModel';

const NAMES = ['Tech', 'TECH', 'Home', 'home', 'Été', 'ÉTÉ', '旅行', 'Gifts'];

export function findCategoryId(data: AppData, categoryName: string | null) {
  return data.categories.find(({ name }) => name === categoryName)?.id ?? null;
}

export function pickCategoryName({ categories }: Model, { random }: Simulation) {
  return random.pickItem([null, ...categories.map(({ name }) => name)]);
}

function getCategory(model: Model, categoryName: string) {
  return model.categories.find(({ name }) => name === categoryName)!;
}

function assertUniqueNames({ categories }: Model) {
  const uniqueNames = new Set(categories.map(({ name }) => name.toLowerCase()));
  if (uniqueNames.size < categories.length) throw new ModelViolation('duplicateCategoryName');
}

function reassignWishes(model: Model, oldName: string, newName: string | null) {
  for (const wish of model.wishes) if (wish.categoryName === oldName) wish.categoryName = newName;
}

export const generateAddCategory: CommandGenerator = (_, { random }) => {
  const id = random.createId();
  const name = random.pickItem(NAMES);
  return {
    applyToModel(model) {
      model.categories.push({ id, name });
      assertUniqueNames(model);
    },
    applyToApp: createCommit((data) => addCategory(data, id, name)),
  };
};

export const generateRenameCategory: CommandGenerator = ({ categories }, { random }) => {
  if (categories.length === 0) return null;
  const { name } = random.pickItem(categories);
  const newName = random.pickItem(NAMES);
  return {
    applyToModel(model) {
      getCategory(model, name).name = newName;
      assertUniqueNames(model);
      reassignWishes(model, name, newName);
    },
    applyToApp: createCommit((data) => renameCategory(data, findCategoryId(data, name)!, newName)),
  };
};

export const generateDeleteCategory: CommandGenerator = ({ categories }, { random }) => {
  if (categories.length === 0) return null;
  const { name } = random.pickItem(categories);
  return {
    applyToModel(model) {
      model.categories = model.categories.filter((category) => category.name !== name);
      reassignWishes(model, name, null);
    },
    applyToApp: createCommit((data) => deleteCategory(data, findCategoryId(data, name)!)),
  };
};

export const generateMoveCategory: CommandGenerator = ({ categories }, { random }) => {
  if (categories.length === 0) return null;
  const { name } = random.pickItem(categories);
  const neighborName = random.pickItem(categories).name;
  const side = random.pickItem(['before', 'after'] as const);
  return {
    applyToModel(model) {
      const neighbor = getCategory(model, neighborName);
      model.categories = moveItem(model.categories, getCategory(model, name), neighbor, side);
    },
    applyToApp: createCommit((data) => {
      const neighborId = findCategoryId(data, neighborName)!;
      return moveCategory(data, { id: findCategoryId(data, name)!, neighborId, side });
    }),
  };
};
