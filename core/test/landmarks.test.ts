import { isHazard, LANDMARK_KINDS, landmarkKind } from '../src/landmarks/kinds';

test.each([
  ['fuel', { symbol: 'Gas Station', name: 'Repsol' }],
  ['fuel', { symbol: 'Flag, Blue', type: 'fuel' }],
  ['fuel', { symbol: 'gas_stations' }],
  ['fuel', { symbol: 'Information', name: 'Last petrol' }],
  ['fuel', { symbol: 'Gas Station', name: 'Cepsa', note: 'Closed on Sundays' }],
  ['fuel', { symbol: 'Gas Station', name: 'WARNING no fuel for 200 km' }],
  ['fuel', { name: 'FUEL_23', note: 'No gas after this' }],
  ['information', { name: 'No fuel for 200 km' }],
  ['information', { symbol: 'Gas Station', name: 'Galp (CLOSED)' }],
  ['information', { symbol: 'Gas Station', note: 'Diesel only' }],
  ['information', { symbol: 'Gas Station', note: 'No petrol in 2025' }],
  ['other', { name: 'Gas pipeline' }],
  ['other', { name: 'Gasthof Oxford', symbol: 'Navaid, Red' }],
  ['other', { name: 'Ledge', note: 'Not dangerous' }],
  ['hazard', { symbol: 'Flag, Blue', name: 'DANGER washout' }],
  ['hazard', { name: 'Danger: fuel spill' }],
  ['hazard', { symbol: 'Skull and Crossbones' }],
  ['hazard', { symbol: 'Information', name: '014', note: 'Bridge out since May' }],
  ['hazard', { symbol: 'Scenic Area', name: '¡Atención! Barranco' }],
  ['hazard', { name: 'Water crossing' }],
  ['hazard', { name: 'Washout below the camp' }],
  ['lodging', { name: 'Hôtel du Ford' }],
  ['lodging', { symbol: 'Lodge' }],
  ['camp', { name: 'Càmping Valira', note: 'Past the ford' }],
])('a waypoint is %s: %j', (kind, landmark) => {
  expect(landmarkKind(landmark)).toBe(kind);
});

test('each kind is known again by the symbol that it is exported with', () => {
  for (const [kind, { symbol }] of Object.entries(LANDMARK_KINDS))
    expect(landmarkKind({ symbol })).toBe(kind);
});

test('a place of another kind can carry a warning', () => {
  expect(isHazard({ symbol: 'Scenic Area', note: 'Careful, no barrier' })).toBe(true);
  expect(isHazard({ symbol: 'Scenic Area', note: 'Worth the stop' })).toBe(false);
});
