import { create } from 'zustand';

interface ImportState {
  /** The file that is being imported, and the fraction of it that has been read. */
  progress?: { fileName: string; fraction: number };
  /** The last file that was opened with nobody signed in. */
  heldName?: string;
}

export const useImportStore = create<ImportState>(() => ({}));
