import { SNAPSHOT_PATH } from '@/domain/snapshot/snapshotPaths';
import { updateSettings } from '@/domain/updateSettings';
import { deleteAllData } from '@/features/settings/services/deleteAllData';
import { SAVE_FAILED } from '@/store/createAppStore';

import { advanceClock, enterForeground, restartApp, type Simulation } from './createSimulation';
import { clearFaults, type FaultKind, injectFault } from './faults';
import { expectNotificationsToEqualReminders, expectSnapshotsToEqualModel } from './invariants';
import { createEmptyModel } from './referenceModel';
import { adoptMatchingModel, recoverFromFault } from './runCommands';

const MINUTE_MS = 60_000;

export async function runRestart(simulation: Simulation) {
  await restartApp(simulation);
  return ['done'];
}

/** A start whose load fails must change nothing, and a retry must load all data. */
export async function runFailedStart(simulation: Simulation) {
  injectFault(simulation, 'storage');
  await restartApp(simulation);
  clearFaults(simulation);
  const { store } = simulation.runtime;
  const { loadErrorCode } = store.state.getState();
  if (loadErrorCode === 'readFailed') {
    const result = await store.commitChange((data) => updateSettings(data, { theme: 'rose' }));
    expect(result).toEqual(SAVE_FAILED);
  }
  await enterForeground(simulation);
  expectNotificationsToEqualReminders(simulation);
  expectSnapshotsToEqualModel(simulation);

  await store.loadData();
  return [loadErrorCode ?? 'done'];
}

export async function runClockAdvance(simulation: Simulation) {
  const { random } = simulation;
  const maxMinuteCount = random.pickItem([60, 24 * 60, 45 * 24 * 60]);
  advanceClock(simulation, random.pickInteger(1, maxMinuteCount) * MINUTE_MS);
  await enterForeground(simulation);
  return ['done'];
}

export async function runPermissionChange(simulation: Simulation) {
  const { random, runtime, services } = simulation;
  const { notifications } = services;
  const permission = random.pickBoolean(0.75) ? 'granted' : 'denied';
  const isPrompted = random.pickBoolean(0.5);
  notifications.permission = isPrompted ? 'undetermined' : permission;
  notifications.promptResult = permission;
  await (isPrompted ? runtime.reminders.requestPermission() : enterForeground(simulation));
  expect(runtime.reminders.state.getState()).toEqual({ permission });
  return [permission];
}

/** A deletion that rejects leaves all data or none, and the user then repeats it. */
export async function runDeleteAllData(simulation: Simulation, faultKind: FaultKind | null) {
  const { documentFiles, cacheFiles, notifications } = simulation.services;
  if (faultKind) injectFault(simulation, faultKind);
  const [{ status }] = await Promise.allSettled([deleteAllData(simulation.runtime)]);
  if (status === 'rejected') {
    expect(faultKind).not.toBeNull();
    await recoverFromFault(simulation, faultKind!);
    adoptMatchingModel(simulation, [simulation.model, createEmptyModel()]);
    await deleteAllData(simulation.runtime);
  }
  clearFaults(simulation);
  simulation.model = createEmptyModel();
  simulation.undoCommand = null;

  expect([...simulation.storage.entries.keys()]).toEqual([]);
  expect([...documentFiles.listPaths(), ...cacheFiles.listPaths()]).toEqual([SNAPSHOT_PATH]);
  expect(notifications.delivered).toEqual([]);
  return [status];
}
