import * as fc from 'fast-check';
import range from 'lodash/range';

import {
  ALL_INVARIANTS,
  expectImageFilesToEqualReferences,
  expectNotificationsToEqualReminders,
  type Invariant,
} from '@test/model/invariants';
import { ACTION_NAMES, runSimulation } from '@test/model/runSimulation';

const ACTION_COUNT = Number(process.env.MODEL_ACTION_COUNT ?? 1_000);
const ACTIONS_PER_SEQUENCE = 500;
const FIRST_SEED = fc.readConfigureGlobal().seed ?? 0;
const SEEDS = range(FIRST_SEED, FIRST_SEED + Math.ceil(ACTION_COUNT / ACTIONS_PER_SEQUENCE));
const FAULT_PROBABILITY = 0.25;

function assertAfterEveryAction(invariant: Invariant) {
  const property = fc.asyncProperty(fc.noShrink(fc.nat()), async (seed) => {
    await runSimulation({ seed, actionCount: 60, faultProbability: 0, invariants: [invariant] });
  });
  return fc.assert(property, { numRuns: 5 });
}

describe('random actions', () => {
  it('keep the notifications equal to the soonest 60 future reminders of "want" wishes', () =>
    assertAfterEveryAction(expectNotificationsToEqualReminders));

  it('keep the image files equal to those that wishes reference', () =>
    assertAfterEveryAction(expectImageFilesToEqualReferences));
});

describe('random actions with injected faults', () => {
  it.each(SEEDS)('match the reference model with seed %d', async (seed) => {
    const actionLog = await runSimulation({
      seed,
      actionCount: ACTIONS_PER_SEQUENCE,
      faultProbability: FAULT_PROBABILITY,
      invariants: ALL_INVARIANTS,
    });

    // A sequence that degenerates into a few kinds of action would prove little.
    const actionNames = new Set(actionLog.map(({ name }) => name));
    expect(actionNames.size).toBeGreaterThan(ACTION_NAMES.length * 0.8);
    expect(actionLog.flatMap(({ outcomes }) => outcomes)).toContain('saveFailed');
  });
});
