import type { LegShape } from '@dustline/core/planner/plan';
import type { OwnHeights } from '@dustline/core/schemas/route';
import { hasUnsavedWork, type Draft } from '../../stores/plannerStore';
import type { Basics } from '../basics';
import type { Document } from '../storage/storage.service';

const LONG_LEG_POINTS = 200;
const PARTS = 'draft-legs';

type KeptShape = LegShape & { file?: string };
type Part = LegShape | OwnHeights;

async function withEachShape(
  draft: Draft,
  replace: (shape: KeptShape) => Promise<KeptShape | undefined>,
): Promise<Draft> {
  const replaced: Draft = { ...draft, plan: { ...draft.plan, stops: [] }, shapes: {} };
  for (const stop of draft.plan.stops)
    replaced.plan.stops.push({ ...stop, exact: stop.exact && (await replace(stop.exact)) });
  for (const [key, shape] of Object.entries(draft.shapes))
    replaced.shapes[key] = shape && (await replace(shape));
  return replaced;
}

/** The rider's draft. Each long part has a file of its own, so an edit writes only what it changed. */
export function storedDraft({ runtime, storage }: Basics): Pick<Document<Draft>, 'load' | 'save'> {
  const main = storage.document<Draft & { heightsFile?: string }>('draft');
  const stored = <Kept extends Part>(file: string): Document<Kept> =>
    storage.document(`${PARTS}/${file}`, { medium: 'file' });
  let written = new Map<Part, string>();

  async function keepOnly(wanted: Map<Part, string>): Promise<void> {
    written = wanted;
    const files = new Set(wanted.values());
    for (const name of main.isDamaged() ? [] : await storage.list(PARTS)) {
      if (!files.has(name)) await stored(name).remove();
    }
  }

  async function read<Kept extends Part>(file: string): Promise<Kept | undefined> {
    const part = await stored<Kept>(file)
      .load()
      .catch((error) => void runtime.reportError(error));
    if (part) written.set(part, file);
    return part;
  }

  return {
    async load() {
      const slim = await main.load();
      if (!slim) return undefined;
      const { heightsFile, ...draft } = slim;
      if (heightsFile) draft.ownHeights = await read<OwnHeights>(heightsFile);
      return withEachShape(draft, async (kept) => (kept.file ? read<LegShape>(kept.file) : kept));
    },
    async save({ ownHeights, ...draft }) {
      if (!hasUnsavedWork(draft)) return main.remove().then(() => keepOnly(new Map()));
      const wanted = new Map<Part, string>();
      async function write(part: Part): Promise<string> {
        const known = written.get(part) ?? wanted.get(part);
        const file = known ?? runtime.newId();
        if (!known) await stored(file).save(part);
        wanted.set(part, file);
        return file;
      }
      const slim = await withEachShape(draft, async (shape) =>
        shape.geometry.length < LONG_LEG_POINTS
          ? shape
          : { geometry: [], file: await write(shape) },
      );
      await main.save({ ...slim, heightsFile: ownHeights && (await write(ownHeights)) });
      await keepOnly(wanted);
    },
  };
}
