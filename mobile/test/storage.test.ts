import { HeadlessPhone } from './support/headlessPhone';

const STORAGE = 'storage.service';
const newPhone = () => new HeadlessPhone('').launch({ connected: false });
const noteOn = (phone: HeadlessPhone) => phone.app(STORAGE).storedDocument('note');
const file = (text: string) => ({ bytes: new TextEncoder().encode(text), modifiedAt: 0 });

test('a save that was cut off leaves the last whole version', async () => {
  const phone = await newPhone();
  await noteOn(phone).save('first');
  await noteOn(phone).save('second');
  phone.disk.set('note/next', file('{"format":1,"val'));
  await phone.launch({ connected: false });
  expect(await noteOn(phone).load()).toBe('second');
  await noteOn(phone).save('third');
  expect([...phone.disk.keys()]).toEqual(['note/3.json']);
});

test('a full disk fails the save and keeps what was there', async () => {
  const phone = await newPhone();
  await noteOn(phone).save('kept');
  phone.freeBytes = 0;
  await expect(noteOn(phone).save('lost')).rejects.toThrow('No space left');
  expect(await noteOn(phone).load()).toBe('kept');
});

test('a later format is refused, not misread', async () => {
  const phone = await newPhone();
  phone.disk.set('note/1.json', file('{"format":2,"value":"?"}'));
  await expect(noteOn(phone).load()).rejects.toThrow('needs a newer Dustline');
});

test('a log holds only ASCII, so that a cut never leaves half of a character', async () => {
  const phone = await newPhone();
  const log = phone.app(STORAGE).storedLog('log');
  await log.append('Vršič 🏍');
  expect(Math.max(...phone.disk.get('log')!.bytes)).toBeLessThan(128);
  expect(await log.load()).toEqual(['Vršič 🏍']);
});
