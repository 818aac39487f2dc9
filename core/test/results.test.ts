import Papa from 'papaparse';
import { resultsByDay, resultsCsv } from '../src/rally/results';

const options = ['Easy', 'Hard'].map((name) => ({ id: name, name }));
const event = (changes: object): any => ({
  days: ['one', 'two'].map((id) => ({ id, options })),
  dayIndex: 1,
  state: 'ended',
  endReason: 'finished',
  ...changes,
});
const rider = (displayName: string, ...entries: object[]): any => ({ displayName, entries });
const rowsOf = (...args: Parameters<typeof resultsByDay>) =>
  Papa.parse<string[]>(resultsCsv(resultsByDay(...args))).data;

test('results hold each day that was ridden, and no other', () => {
  const riders = [
    rider('Ana', { dayId: 'one', status: 'retired', optionId: 'Hard' }),
    rider('Ben', { dayId: 'one', status: 'finished' }, { dayId: 'two', status: 'started' }),
  ];
  expect(rowsOf(event({}), riders)).toEqual([
    ['Day', 'Rider', 'Route', 'Result'],
    ['1', 'Ben', 'Easy', 'Finished'],
    ['1', 'Ana', 'Hard', 'Retired'],
    ['2', 'Ben', 'Easy', 'Started, no finish recorded'],
    ['2', 'Ana', '', 'No start recorded'],
  ]);
  expect(rowsOf(event({ state: 'live' }), riders)).toHaveLength(3);
  expect(rowsOf(event({}), riders.slice(0, 1))).toHaveLength(2);
});

test('names stay text in a spreadsheet', () => {
  const cellOf = (name: string) => rowsOf(event({}), [rider(name)])[1][1];
  for (const name of [
    '=1+1',
    '+34 600',
    '-2',
    '@SUM(A1)',
    '＝cmd',
    '007',
    '1e5',
    '3/4',
    'May 5',
    'TRUE',
  ])
    expect(cellOf(name)).toBe(`'${name}`);
  for (const name of ['Žan "Ž", Novak', 'Ana;=1+1', '2 Wheels', 'Marta', '🏍 Pau'])
    expect(cellOf(name)).toBe(name);
});
