import { noteOwnHeights } from '@dustline/core/route/ownHeights';
import { sampleRoute } from '@dustline/dev/phone/sampleItems';
import { HeadlessPhone } from './support/headlessPhone';

const [DRAFTS, SESSION] = ['draftStorage.service', 'sessionStore'];
const phone = new HeadlessPhone('');

async function relaunch() {
  await phone.launch({ connected: false });
  phone.app(SESSION).useSessionStore.setState({ rider: { id: 'marta' } });
  return phone.app(DRAFTS).storedDraft();
}

const shapeOf = (pointCount: number) => ({ geometry: sampleRoute('', pointCount).geometry });
const legFiles = () => [...phone.disk].filter(([path]) => path.includes('draft-legs'));

test('a long leg is written once, comes back whole, and goes with its draft', async () => {
  const draft = {
    plan: { stops: [{ lat: 1 }, { lat: 2, exact: shapeOf(5000) }] },
    shapes: { short: shapeOf(3), long: shapeOf(900) },
    ownHeights: noteOwnHeights(sampleRoute('', 5000)),
  };
  await (await relaunch()).save(draft);
  const [exactFile, , heightsFile] = legFiles();

  const stored = await relaunch();
  const loaded = await stored.load();
  expect(loaded).toEqual(draft);
  phone.freeBytes = 2000;
  await stored.save({ ...loaded, name: 'Edited', shapes: {} });
  expect(legFiles().map(([path]) => path)).toEqual([exactFile[0], heightsFile[0]]);
  await expect(stored.save(loaded)).rejects.toThrow('No space left');
  expect(await stored.load()).toEqual({ ...draft, name: 'Edited', shapes: {} });

  await stored.remove();
  expect(phone.disk.size).toBe(0);
});
