import { applyImport, type ImportMode } from '@/features/backup/services/applyImport';
import { exportData } from '@/features/backup/services/exportFiles';
import { readImport } from '@/features/backup/services/readImport';
import { ignoreProgress } from '@test/backup/backupFixtures';
import { createReadableFile } from '@test/fakes/createFakeFileStore';

import { type CommandGenerator, type Simulation } from './createSimulation';
import { mergeIntoModel, readExportedModel, replaceModel } from './referenceImport';

/** Exports in a random format, and keeps the file for later imports. */
export async function exportFile(simulation: Simulation) {
  const { random, services, runtime, model } = simulation;
  if (model.wishes.length === 0) return [];
  const format = random.pickItem(['json', 'csv', 'zip'] as const);
  await exportData(services, runtime.store.state.getState().data, format, ignoreProgress);
  simulation.exportedFile = { format, bytes: services.sharing.sharedFiles.pop()!.bytes, model };
  return [format];
}

export function createImportGenerator(mode: ImportMode): CommandGenerator {
  return (_, simulation) => {
    const { random, services, exportedFile } = simulation;
    if (!exportedFile) return null;
    const { format, bytes } = exportedFile;
    const { now } = services.clock;
    // An undo toast does not outlast the import screens.
    simulation.undoCommand = null;
    return {
      applyToModel(model) {
        const file = readExportedModel(exportedFile.model, format, now, random.createId);
        if (mode === 'merge') mergeIntoModel(model, file, random.createId);
        else replaceModel(model, file, format);
      },
      async applyToApp(runtime) {
        const file = createReadableFile(`backup.${format}`, bytes);
        const options = { defaultCurrency: 'EUR', now, createId: services.createId } as const;
        const result = await readImport(file, options, ignoreProgress);
        if (!result.isValid) return { isSaved: false, errorCode: result.errorCode };
        return applyImport(runtime, result.content, mode, ignoreProgress);
      },
    };
  };
}
