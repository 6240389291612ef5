import mapValues from 'lodash/mapValues';
import times from 'lodash/times';

import { createImportGenerator, exportFile } from './backupCommands';
import * as categoryCommands from './categoryCommands';
import { type CommandGenerator, createSimulation, type Simulation } from './createSimulation';
import * as depositCommands from './depositCommands';
import { FAULT_KINDS, type FaultKind } from './faults';
import type { Invariant } from './invariants';
import * as lifecycleActions from './lifecycleActions';
import * as listCommands from './listCommands';
import { runCommands } from './runCommands';
import { generateUpdateSettings } from './settingsCommands';
import { generateAddWish, generateEditWish } from './wishCommands';

/** Returns the outcome of each thing that it did; none when it had nothing to act on. */
type Action = (simulation: Simulation, faultKind: FaultKind | null) => Promise<string[]>;

type WeightTable<Value> = Record<string, [weight: number, value: Value]>;

interface SimulationOptions {
  seed: number;
  actionCount: number;
  faultProbability: number;
  invariants: Invariant[];
}

const generateUndo: CommandGenerator = (_, simulation) => {
  const { undoCommand } = simulation;
  simulation.undoCommand = null;
  return undoCommand;
};

/** These commit synchronously, so several of them can overlap in a known order. */
const IMMEDIATE_COMMANDS: WeightTable<CommandGenerator> = {
  deleteWishes: [2, listCommands.generateDeleteWishes],
  setState: [4, listCommands.generateSetState],
  setPinned: [3, listCommands.generateSetPinned],
  setCategory: [2, listCommands.generateSetCategory],
  moveWish: [5, listCommands.generateMoveWish],
  addDeposit: [10, depositCommands.generateAddDeposit],
  editDeposit: [4, depositCommands.generateEditDeposit],
  deleteDeposit: [4, depositCommands.generateDeleteDeposit],
  transferSavings: [7, depositCommands.generateTransfer],
  undoChange: [5, generateUndo],
  addCategory: [3, categoryCommands.generateAddCategory],
  renameCategory: [2, categoryCommands.generateRenameCategory],
  deleteCategory: [1, categoryCommands.generateDeleteCategory],
  moveCategory: [2, categoryCommands.generateMoveCategory],
  updateSettings: [3, generateUpdateSettings],
};

const COMMANDS: WeightTable<CommandGenerator> = {
  ...IMMEDIATE_COMMANDS,
  addWish: [16, generateAddWish],
  editWish: [8, generateEditWish],
  mergeImport: [2, createImportGenerator('merge')],
  replaceWithImport: [1, createImportGenerator('replace')],
};

function pickEntry<Value>({ random }: Simulation, table: WeightTable<Value>) {
  const entries = Object.entries(table).flatMap(([name, [weight, value]]) =>
    times(weight, () => ({ name, value })),
  );
  return random.pickItem(entries);
}

const runOverlappingCommands: Action = (simulation, faultKind) => {
  const generators = times(3, () => pickEntry(simulation, IMMEDIATE_COMMANDS).value);
  return runCommands(simulation, generators, faultKind);
};

const ACTIONS: WeightTable<Action> = {
  ...mapValues(COMMANDS, ([weight, generator]): [number, Action] => [
    weight,
    (simulation, faultKind) => runCommands(simulation, [generator], faultKind),
  ]),
  overlapCommands: [8, runOverlappingCommands],
  exportFile: [2, exportFile],
  restartApp: [3, lifecycleActions.runRestart],
  failStart: [2, lifecycleActions.runFailedStart],
  advanceClock: [5, lifecycleActions.runClockAdvance],
  changePermission: [2, lifecycleActions.runPermissionChange],
  deleteAllData: [1, lifecycleActions.runDeleteAllData],
};

export const ACTION_NAMES = Object.keys(ACTIONS);

/** Runs random actions and checks invariants after each. Equal options give an equal run. */
export async function runSimulation(options: SimulationOptions) {
  const { seed, actionCount, faultProbability, invariants } = options;
  const simulation = createSimulation(seed);
  const { random } = simulation;
  const actionLog: { name: string; outcomes: string[] }[] = [];
  await simulation.runtime.store.loadData();
  await simulation.runtime.store.waitUntilIdle();

  while (actionLog.length < actionCount) {
    const { name, value: runAction } = pickEntry(simulation, ACTIONS);
    const faultKind = random.pickBoolean(faultProbability) ? random.pickItem(FAULT_KINDS) : null;
    try {
      const outcomes = await runAction(simulation, faultKind);
      await simulation.runtime.store.waitUntilIdle();
      for (const checkInvariant of invariants) await checkInvariant(simulation);
      if (outcomes.length > 0) actionLog.push({ name, outcomes });
    } catch (cause) {
      throw new Error(
        `Action ${actionLog.length} (${name}, faultKind ${faultKind}) of seed ${seed} failed`,
        { cause },
      );
    }
  }
  return actionLog;
}
