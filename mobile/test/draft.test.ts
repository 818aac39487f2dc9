import { noteOwnHeightsInSteps } from '@dustline/core/route/ownHeights';
import { finish } from '@dustline/core/steps';
import { sampleRoute } from '@dustline/dev/phone/sampleItems';
import { storedDraft } from '../src/services/planner/draftStorage.service';
import { seededApp } from './support/seededApp';

const shapeOf = (pointCount: number) => ({ geometry: sampleRoute('', pointCount).geometry });

test('a long leg is written once, comes back whole, and goes with its draft', async () => {
  const { session, device } = await seededApp();
  const legFiles = () => [...device.disk].filter(([path]) => path.includes('draft-legs'));
  const draft: any = {
    changed: true,
    plan: { stops: [{ lat: 1 }, { lat: 2, exact: shapeOf(5000) }] },
    shapes: { short: shapeOf(3), long: shapeOf(900) },
    ownHeights: finish(noteOwnHeightsInSteps(sampleRoute('', 5000))),
  };
  await storedDraft(session).save(draft);
  const [exactFile, , heightsFile] = legFiles();

  const stored = storedDraft(session);
  const loaded = (await stored.load())!;
  expect(loaded).toEqual(draft);
  device.freeBytes = 2000;
  await stored.save({ ...loaded, name: 'Edited', shapes: {} });
  expect(legFiles().map(([path]) => path)).toEqual([exactFile[0], heightsFile[0]]);

  await expect(stored.save(loaded)).rejects.toThrow('No space left');
  expect(await stored.load()).toEqual({ ...draft, name: 'Edited', shapes: {} });
  await stored.save({ ...loaded, changed: false });
  expect(device.disk.size).toBe(0);
});
