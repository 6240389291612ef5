import pickBy from 'lodash/pickBy';

import { CURRENCY_CODES } from '@/domain/money/currency';
import {
  ACCENT_NAMES,
  APPEARANCES,
  LANGUAGES,
  type Settings,
  THEME_NAMES,
} from '@/domain/settings';
import { updateSettings } from '@/domain/updateSettings';
import { applyImport, type ImportMode } from '@/features/backup/services/applyImport';
import { exportData } from '@/features/backup/services/exportFiles';
import { readImport } from '@/features/backup/services/readImport';
import { createReadableFile } from '@test/fakes/createFakeFileStore';

import { type CommandGenerator, createCommit, type Simulation } from './createSimulation';
import { mergeIntoModel, readExportedModel, replaceModel } from './referenceImport';

const ignoreProgress = async () => {};

export const generateUpdateSettings: CommandGenerator = ({ wishes }, { random }) => {
  const settings: Settings = {
    theme: random.pickItem(THEME_NAMES),
    accent: random.pickItem(ACCENT_NAMES),
    appearance: random.pickItem(APPEARANCES),
    language: random.pickItem(['system', ...LANGUAGES] as const),
    defaultCurrency: random.pickItem(CURRENCY_CODES),
    widgetJarWishId: random.pickItem([null, ...wishes.map((wish) => wish.id)]),
  };
  const patch: Partial<Settings> = pickBy(settings, () => random.pickBoolean(0.4));
  return {
    applyToModel: (model) => Object.assign(model.settings, patch),
    applyToApp: createCommit((data) => updateSettings(data, patch)),
  };
};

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
