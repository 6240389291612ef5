import type { ExportFormat } from '@/device/interfaces/SharingService';
import type { Change } from '@/domain/change';
import { createRuntime, type Runtime } from '@/features/startup/services/createRuntime';
import { createRepository } from '@/storage/createRepository';
import { createFakeKeyValueStorage } from '@test/fakes/createFakeKeyValueStorage';
import { createFakeServices } from '@test/fakes/createFakeServices';

import { createEmptyModel, type Model } from './referenceModel';
import { createSeededRandom } from '../../dev/sampleData/seededRandom';

/** One user action, stated once for the reference model and once for the app. */
export interface Command {
  /** Modifies model in place, or throws a ModelViolation. */
  applyToModel(model: Model): void;
  applyToApp(runtime: Runtime): Promise<{ isSaved: true } | { isSaved: false; errorCode: string }>;
  undoCommand?: Command;
}

/** Returns null when model has nothing that the command could act on. */
export type CommandGenerator = (model: Model, simulation: Simulation) => Command | null;

export function createCommit(change: Change): Command['applyToApp'] {
  return (runtime) => runtime.store.commitChange(change);
}

/** The real runtime and repository on fake devices, beside the reference model. */
export function createSimulation(seed: number) {
  const storage = createFakeKeyValueStorage();
  const services = createFakeServices({ repository: createRepository(storage) });
  return {
    random: createSeededRandom(seed),
    storage,
    services,
    runtime: createRuntime(services),
    model: createEmptyModel(),
    undoCommand: null as Command | null,
    exportedFile: null as { format: ExportFormat; bytes: Uint8Array; model: Model } | null,
  };
}

export type Simulation = ReturnType<typeof createSimulation>;

export function advanceClock({ services }: Simulation, durationMs: number) {
  services.clock.now = new Date(services.clock.now.getTime() + durationMs);
  services.notifications.deliverDueNotifications(services.clock.now);
}

export function enterForeground({ services, runtime }: Simulation) {
  services.system.enterForeground();
  return runtime.store.waitUntilIdle();
}

/** Discards everything that the app holds in memory, and loads again. */
export async function restartApp(simulation: Simulation) {
  const { services, storage } = simulation;
  services.system.foregroundListeners.clear();
  services.repository = createRepository(storage);
  simulation.runtime = createRuntime(services);
  simulation.undoCommand = null;
  await simulation.runtime.store.loadData();
  await simulation.runtime.store.waitUntilIdle();
}
