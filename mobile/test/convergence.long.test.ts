import fc from 'fast-check';
import { sampleRoute } from '@dustline/dev/phone/sampleItems';
import { phoneServer } from './support/headlessPhone';
import { phonesOfOneRider, redrawn, type LinkFault } from './support/libraryPhone';

const server = phoneServer();

const fault = fc.constantFrom<LinkFault>('none', 'none', 'request lost', 'answer lost');
const step = fc.record({
  on: fc.nat(1),
  slot: fc.nat(1),
  action: fc.constantFrom('edit', 'edit', 'enrich', 'delete', 'undo', 'restart', 'sync', 'sync'),
  faults: fc.array(fault, { maxLength: 5 }),
});

test('two phones converge under any order of edits and failures, losing and doubling nothing', async () => {
  const phones = await phonesOfOneRider(server, 2);
  async function settle() {
    for (const phone of [...phones, ...phones]) {
      phone.network.setConnected(true);
      expect(await phone.library.syncLibrary()).toBe(true);
      phone.goOffline();
    }
  }

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 8, maxLength: 24 }),
    async (steps) => {
      const seeds = [sampleRoute('first'), sampleRoute('second')];
      for (const { id } of phones[0].state('library').routes)
        await phones[0].library.deleteItem(id);
      await phones[0].library.saveItems(seeds);
      await settle();

      // Each edit has a name of its own, and is owed until a rider who sees it replaces or deletes it.
      const owed = new Set(seeds.map(({ name }) => name));
      for (const [turn, { on, slot, action, faults }] of steps.entries()) {
        const phone = phones[on];
        const { library } = phone;
        const seen = await library.loadItem('route', seeds[slot].id);
        if (action === (seen ? 'edit' : 'undo')) {
          await library.saveItem(redrawn(seeds[slot], `edit${turn}`));
          owed.add(`edit${turn}`).delete(seen?.name ?? '');
        } else if (action === 'delete' && seen) {
          await library.deleteItem(seen.id);
          owed.delete(seen.name);
        } else if (action === 'enrich' && seen) {
          await library.saveMatched({ ...seen, ascentM: turn });
        } else if (action === 'restart') {
          await phone.launch({ connected: false });
        } else if (action === 'sync') {
          const ahead = [...faults];
          const mend = phone.spoilLink(() => ahead.shift() ?? 'none');
          phone.network.setConnected(true);
          await library.syncLibrary();
          phone.goOffline();
          mend();
        }
      }
      await settle();

      expect(phones[1].state('library')).toEqual(phones[0].state('library'));
      expect(phones[0].state('library').unsyncedCount).toBe(0);
      // An edit that met a deletion is recovered even if its own phone has since replaced it.
      const names = phones[0].routeNames().flatMap((listed) => {
        const [name, note] = listed.split(' ');
        return note === '(recovered)' && !owed.has(name) && name.startsWith('edit') ? [] : name;
      });
      expect(names.sort()).toEqual([...owed].sort());
    },
  );
  await fc.assert(property, { numRuns: 25, endOnFailure: true });
  expect(phones.flatMap(({ reportedErrors }) => reportedErrors)).toEqual([]);
}, 120_000);
