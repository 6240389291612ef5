import {
  addDeposit,
  deleteDeposit,
  editDeposit,
  restoreDeposits,
  transferSavings,
} from '@/domain/deposits/depositChanges';
import type { AppData, Deposit } from '@/domain/model';

import { type CommandGenerator, createCommit, type Simulation } from './createSimulation';
import {
  createModelDeposit,
  findOtherSide,
  type Model,
  MODEL_AMOUNT_LIMIT,
  ModelViolation,
  requireWish,
} from './referenceModel';

type DepositKey = Pick<Deposit, 'wishId' | 'createdAt'>;

function pickInput({ random }: Simulation) {
  return {
    amountMinor: random.pickInteger(1, 30_000) * (random.pickBoolean(0.25) ? -1 : 1),
    note: random.pickItem(['', 'Payday', 'お年玉 🧧']),
    date: random.pickItem(['2026-12-31', '2027-01-05']),
  };
}

function pickDepositKey({ wishes }: Model, { random }: Simulation): DepositKey | null {
  const keys = wishes.flatMap((wish) =>
    wish.deposits.map(({ createdAt }) => ({ wishId: wish.id, createdAt })),
  );
  return keys.length === 0 ? null : random.pickItem(keys);
}

function findDepositId({ deposits }: AppData, { wishId, createdAt }: DepositKey) {
  return deposits.find((deposit) => deposit.wishId === wishId && deposit.createdAt === createdAt)!
    .id;
}

function findModelDeposit(model: Model, { wishId, createdAt }: DepositKey) {
  return requireWish(model, wishId).deposits.find((deposit) => deposit.createdAt === createdAt);
}

/** Returns the deposit at key and, for an intact transfer, its other side, each with its wish. */
function listLinkedRows(model: Model, key: DepositKey) {
  const deposit = findModelDeposit(model, key)!;
  const otherSide = findOtherSide(model, deposit);
  const deposits =
    otherSide?.amountMinor === -deposit.amountMinor ? [deposit, otherSide] : [deposit];
  return deposits.map((row) => ({
    row,
    wish: model.wishes.find((wish) => wish.deposits.includes(row))!,
  }));
}

export const generateAddDeposit: CommandGenerator = ({ wishes }, simulation) => {
  if (wishes.length === 0) return null;
  const createdAt = simulation.services.clock.now.toISOString();
  const wishId = simulation.random.pickItem(wishes).id;
  const input = pickInput(simulation);
  if (simulation.random.pickBoolean(0.03)) input.amountMinor = MODEL_AMOUNT_LIMIT + 1;
  return {
    applyToModel(model) {
      const deposit = { ...createModelDeposit(input.amountMinor, createdAt), ...input };
      requireWish(model, wishId).deposits.push(deposit);
    },
    applyToApp: createCommit((data, context) => addDeposit(data, wishId, input, context)),
  };
};

export const generateEditDeposit: CommandGenerator = (currentModel, simulation) => {
  const key = pickDepositKey(currentModel, simulation);
  if (!key) return null;
  const input = pickInput(simulation);
  return {
    applyToModel(model) {
      for (const { row } of listLinkedRows(model, key)) {
        const sign = Math.sign(
          row.depositType === 'transfer' ? row.amountMinor : input.amountMinor,
        );
        Object.assign(row, input, { amountMinor: sign * Math.abs(input.amountMinor) });
      }
    },
    applyToApp: createCommit((data) => editDeposit(data, findDepositId(data, key), input)),
  };
};

export const generateDeleteDeposit: CommandGenerator = (currentModel, simulation) => {
  const key = pickDepositKey(currentModel, simulation);
  if (!key) return null;
  const { currency } = requireWish(currentModel, key.wishId);
  let deletedDeposits: Deposit[] = [];
  return {
    applyToModel(model) {
      for (const { row, wish } of listLinkedRows(model, key)) {
        wish.deposits = wish.deposits.filter((deposit) => deposit !== row);
      }
    },
    applyToApp: createCommit((data) => {
      const nextData = deleteDeposit(data, findDepositId(data, key));
      deletedDeposits = data.deposits.filter((deposit) => !nextData.deposits.includes(deposit));
      return nextData;
    }),
    undoCommand: {
      applyToModel(model) {
        for (const { row, wish } of listLinkedRows(currentModel, key)) {
          const currentWish = requireWish(model, wish.id);
          if (currentWish.currency !== currency) throw new ModelViolation('currencyLocked');
          currentWish.deposits.push(row);
        }
      },
      applyToApp: createCommit((data) => restoreDeposits(data, deletedDeposits, currency)),
    },
  };
};

export const generateTransfer: CommandGenerator = ({ wishes }, { random, services }) => {
  if (wishes.length === 0) return null;
  const createdAt = services.clock.now.toISOString();
  const sourceWishId = random.pickItem(wishes).id;
  const destinationWishId = random.pickItem(wishes).id;
  const amountMinor = random.pickInteger(1, 4_000);
  return {
    applyToModel(model) {
      const source = requireWish(model, sourceWishId);
      const destination = requireWish(model, destinationWishId);
      if (source === destination || source.currency !== destination.currency) {
        throw new ModelViolation('invalidTransfer');
      }
      source.deposits.push(createModelDeposit(-amountMinor, createdAt, 'transfer'));
      destination.deposits.push(createModelDeposit(amountMinor, createdAt, 'transfer'));
    },
    applyToApp: createCommit((data, context) =>
      transferSavings(data, { sourceWishId, destinationWishId, amountMinor }, context),
    ),
  };
};
