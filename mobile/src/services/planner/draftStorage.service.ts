import type { LegShape } from '@dustline/core/planner/plan';
import { phone } from '../../platform/phone';
import type { Draft } from '../../stores/plannerStore';
import { newId } from '../../utils/ids';
import { riderPath, storedDocument, storedFile, type Stored } from '../storage.service';

const LONG_LEG_POINTS = 200;

type KeptShape = LegShape & { file?: string };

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

/** The rider's draft. Each long leg has a file of its own, so an edit writes only what it changed. */
export function storedDraft(): Stored<Draft> {
  const folder = riderPath('draft-legs');
  const outline = storedDocument<Draft>(riderPath('draft'));
  const leg = (file: string): Stored<LegShape> => storedFile(`${folder}/${file}`);
  let written = new Map<LegShape, string>();

  async function keepOnly(wanted: Map<LegShape, string>): Promise<void> {
    written = wanted;
    const files = new Set(wanted.values());
    for (const { name } of await phone().files.list(folder)) {
      if (!files.has(name)) await leg(name).remove();
    }
  }

  async function readLeg(kept: KeptShape): Promise<LegShape | undefined> {
    if (!kept.file) return kept;
    const shape = await leg(kept.file).load();
    if (shape) written.set(shape, kept.file);
    return shape;
  }

  return {
    load: () => outline.load().then((draft) => draft && withEachShape(draft, readLeg)),
    async save(draft) {
      const wanted = new Map<LegShape, string>();
      const slim = await withEachShape(draft, async (shape) => {
        if (shape.geometry.length < LONG_LEG_POINTS) return shape;
        const known = written.get(shape) ?? wanted.get(shape);
        const file = known ?? newId();
        if (!known) await leg(file).save(shape);
        wanted.set(shape, file);
        return { geometry: [], file };
      });
      await outline.save(slim);
      await keepOnly(wanted);
    },
    remove: () => outline.remove().then(() => keepOnly(new Map())),
  };
}
