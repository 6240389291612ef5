import cloneDeep from 'lodash/cloneDeep';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';

import {
  advanceClock,
  type Command,
  type CommandGenerator,
  enterForeground,
  restartApp,
  type Simulation,
} from './createSimulation';
import { clearFaults, type FaultKind, injectFault } from './faults';
import { listReferencedImagePaths, projectAppData, toComparableModel } from './invariants';
import { assertValidTotals, type Model, ModelViolation } from './referenceModel';

/** The errors that a fault may cause. A notification or a publisher never fails a change. */
const ERROR_CODES_BY_FAULT: Record<FaultKind, string[]> = {
  storage: ['saveFailed'],
  crash: ['saveFailed'],
  file: ['saveFailed', 'photosFailed', 'backupFailed'],
  notification: [],
  publisher: [],
};

function predictResult(model: Model, command: Command) {
  const nextModel = cloneDeep(model);
  try {
    command.applyToModel(nextModel);
    assertValidTotals(nextModel);
    return { nextModel, expectedOutcome: 'saved' };
  } catch (error) {
    if (!(error instanceof ModelViolation)) throw error;
    return { nextModel: model, expectedOutcome: error.ruleCode };
  }
}

/** Starts each command without waiting for the one before it. */
function startCommands(simulation: Simulation, generators: CommandGenerator[]) {
  let { model } = simulation;
  return generators.flatMap((generateCommand) => {
    // A distinct createdAt identifies each deposit.
    advanceClock(simulation, 1);
    const command = generateCommand(model, simulation);
    if (!command) return [];
    const prediction = predictResult(model, command);
    model = prediction.nextModel;
    return { ...prediction, command, pendingResult: command.applyToApp(simulation.runtime) };
  });
}

/** After an interrupted write the app may hold any of candidateModels, but no mixture of them. */
export function adoptMatchingModel(simulation: Simulation, candidateModels: Model[]) {
  const projection = projectAppData(simulation);
  expect(candidateModels.map(toComparableModel)).toContainEqual(projection);
  simulation.model = candidateModels.find((model) =>
    isEqual(toComparableModel(model), projection),
  )!;
}

/** Clears the fault, then restarts after a crash and emits a foreground event otherwise. */
export async function recoverFromFault(simulation: Simulation, faultKind: FaultKind) {
  await simulation.runtime.store.waitUntilIdle();
  clearFaults(simulation);
  await (faultKind === 'crash' ? restartApp(simulation) : enterForeground(simulation));
}

/** A crash can orphan image files: the app deletes only those that a saved change releases. */
function discardOrphanedImages(simulation: Simulation) {
  const { documentFiles } = simulation.services;
  const paths = difference(documentFiles.listPaths('images'), listReferencedImagePaths(simulation));
  for (const path of paths) documentFiles.files.delete(path);
}

/** Runs overlapping commands, checks each result against the model, and returns the outcomes. */
export async function runCommands(
  simulation: Simulation,
  generators: CommandGenerator[],
  faultKind: FaultKind | null,
) {
  if (faultKind) injectFault(simulation, faultKind);
  const faultErrorCodes = faultKind ? ERROR_CODES_BY_FAULT[faultKind] : [];
  const outcomes: string[] = [];
  let firstUnsavedModel: Model | null = null;

  for (const run of startCommands(simulation, generators)) {
    const result = await run.pendingResult;
    const outcome = result.isSaved ? 'saved' : result.errorCode;
    expect([run.expectedOutcome, ...faultErrorCodes]).toContain(outcome);
    outcomes.push(outcome);
    if (result.isSaved) {
      // A change that was built on a failed one must fail too.
      expect(firstUnsavedModel).toBeNull();
      simulation.model = run.nextModel;
      simulation.undoCommand = run.command.undoCommand ?? simulation.undoCommand;
    } else if (outcome !== run.expectedOutcome) {
      firstUnsavedModel ??= run.nextModel;
    }
  }

  if (faultKind) await recoverFromFault(simulation, faultKind);
  if (faultKind === 'crash') {
    adoptMatchingModel(simulation, [simulation.model, firstUnsavedModel ?? simulation.model]);
    discardOrphanedImages(simulation);
  }
  return outcomes;
}
