import { workerData } from 'piscina';
import { serveTasks } from '../../threads';
import { contentReader, type TileRequest } from '../draw/content';
import { drawTile } from '../draw/layers';
import { tileDigest } from '../tileDigest';

const contentOf = contentReader(workerData);

const tasks = {
  digest: (request: TileRequest): string => tileDigest(contentOf(request)),
  draw(request: TileRequest, rgb: SharedArrayBuffer): { digest: string; isPlain: boolean } {
    const content = contentOf(request);
    const isPlain = content.terrain.length + content.imagery.length === 0;
    drawTile(content, rgb);
    return { digest: tileDigest(content), isPlain };
  },
};

export type TileTasks = typeof tasks;

export default serveTasks(tasks);
