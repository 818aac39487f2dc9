import { create } from 'zustand';

/** The file that is being imported, and the fraction of it that has been read. */
export const useImportStore = create<{ progress?: { fileName: string; fraction: number } }>(
  () => ({}),
);
