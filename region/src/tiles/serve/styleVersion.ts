import { createHash } from 'node:crypto';
import * as labelStyles from '../style/labelStyles';
import * as shapeStyles from '../style/shapeStyles';
import * as symbols from '../style/symbols';

/** Raise this when code makes a pack look different. The tables in `style` count by themselves. */
const STYLE_REVISION = 4;

/** Tells tiles of this style from those of another, wherever they are cached. */
export function styleVersion(): string {
  const tables = Object.entries({ ...labelStyles, ...shapeStyles, ...symbols })
    .filter(([, table]) => typeof table !== 'function')
    .map((entry) => JSON.stringify(entry))
    .sort();
  return createHash('sha1')
    .update([STYLE_REVISION, ...tables].join())
    .digest('hex')
    .slice(0, 6);
}
