import { join } from 'node:path';
import type { RegionColumns } from '@dustline/core/routing/graph';
import { readColumns } from '../columnFile';

export const graphPath = (packDir: string): string => join(packDir, 'roads.graph');

export const readGraphFile = (packDir: string): Promise<RegionColumns> =>
  readColumns(graphPath(packDir));
