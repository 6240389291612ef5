import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';

import type { PickedFile } from '@/device/interfaces/SharingService';

import type { AutomaticBackup } from './automaticBackups';

export type ImportSource = { kind: 'picked'; file: PickedFile } | AutomaticBackup;

interface ImportSourceState {
  source: ImportSource | null;
  /** Increases with each source, so that it can be the React key of its preview. */
  revision: number;
}

/** Passes the file to the import preview, since a route parameter can hold only text. */
export const importSourceStore = createStore<ImportSourceState>(() => ({
  source: null,
  revision: 0,
}));

/** Also deletes the temporary copy of the previous source, when that was a picked file. */
export function setImportSource(source: ImportSource | null): void {
  const { source: previousSource, revision } = importSourceStore.getState();
  importSourceStore.setState({ source, revision: revision + 1 });
  if (previousSource?.kind === 'picked') previousSource.file.deleteCopy().catch(noop);
}
