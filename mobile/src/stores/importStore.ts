import { createStore, type StoreApi } from 'zustand';
import type { FileSurvey } from '@dustline/core/importing/survey';

export interface ImportState {
  /** While a file is being read, or else while its tracks are being saved. */
  progress?: { fileName: string; fraction: number; track?: { number: number; count: number } };
  /** A file that is too large for one import, whose tracks wait to be ticked. */
  offer?: FileSurvey;
}

export const createImportStore = (): StoreApi<ImportState> => createStore(() => ({}));
