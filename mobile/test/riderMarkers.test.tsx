import { randomUUID } from 'node:crypto';
import { act, renderHook } from '@testing-library/react-native';
import { encodePositions } from '@dustline/core/api/positionBatch';
import { MINUTE_MS } from '@dustline/core/time';
import { at } from '../../core/test/support/lines';
import { AppProvider } from '../src/components/AppProvider';
import { useRiderMarkers } from '../src/components/live/useRiderMarkers';
import { advanceClock, clock } from './support/clock';
import { seededApp } from './support/seededApp';

jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => true,
  useNavigation: () => null,
  useRoute: () => ({}),
}));

const RALLY = randomUUID();
let socket: any;
let wrapper: any;

const members = Array.from({ length: 200 }, (_, i) => ({
  userId: randomUUID(),
  scopeId: RALLY,
  displayName: `Rider ${i}`,
  role: i === 7 ? 'sweeper' : 'member',
  sharing: true,
}));

function hear(riders: typeof members, northM: number) {
  const ts = clock.now();
  const positions = riders.map(({ userId, scopeId }, i) => ({
    userId,
    scopeId,
    ...at(i, northM),
    headingDeg: 0,
    speedKmh: 40,
    ts,
    stillSince: ts,
  }));
  act(() => socket.onMessage(JSON.stringify(encodePositions(RALLY, positions, ts))));
}

beforeEach(async () => {
  const network: any = {
    serverUrl: '',
    httpAdapter: () => new Promise(() => {}),
    openSocket: (_url: string, listeners: any) => (socket = { ...listeners, close() {} }),
    onReachability() {},
    hasWifi: () => false,
  };
  const { app, session } = await seededApp({ network });
  wrapper = function Wrapper(props) {
    return <AppProvider app={app} {...props} />;
  };
  const rally: any = {
    id: RALLY,
    type: 'event',
    state: 'live',
    members,
    dayIndex: 0,
    days: [{ options: [{ route: null }] }],
    announcements: [],
  };
  session.scopes.store.setState({ scopes: { [RALLY]: rally } });
  session.net.store.setState({ token: 'token', expired: false });
  app.tick();
  hear(members, 0);
});

function markersOf(...args: Parameters<typeof useRiderMarkers>) {
  const { result } = renderHook(() => useRiderMarkers(...args), { wrapper });
  return (zoom = 18) =>
    result.current.flatMap((one) =>
      'markersIn' in one ? one.markersIn({ centre: at(0, 0), zoom }, () => {}) : one,
    );
}

test('of 200 riders, one who moves makes one new marker', () => {
  const shown = markersOf();
  const before = new Set(shown());
  act(() => advanceClock(5000));
  hear([members[8]], 60);
  expect(shown()).toHaveLength(200);
  expect(shown().filter((marker) => !before.has(marker))).toMatchObject([{ label: 'Rider 8' }]);
});

test('from afar a crowd is one count, in which neither crew nor a silent rider is lost', () => {
  const shown = markersOf();
  act(() => advanceClock(2 * MINUTE_MS));
  hear(members.slice(1), 60);
  expect(shown(13).map(({ label }) => label)).toEqual([
    '198 riders',
    'Rider 0, silent',
    'Rider 7, Sweeper',
  ]);
});

test('with no further news a marker leaves the map, unless it is sought', () => {
  const shown = markersOf(RALLY, members[3].userId);
  act(() => advanceClock(10 * MINUTE_MS));
  expect(shown()).toMatchObject([{ label: 'Rider 3, silent' }]);
});
