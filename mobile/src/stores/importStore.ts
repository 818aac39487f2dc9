import { createStore, type StoreApi } from 'zustand';

export interface ImportState {
  /** The file that is being imported, and the fraction of it that has been read. */
  progress?: { fileName: string; fraction: number };
}

export const createImportStore = (): StoreApi<ImportState> => createStore<ImportState>(() => ({}));
