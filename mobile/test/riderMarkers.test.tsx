import { randomUUID } from 'node:crypto';
import { act, renderHook } from '@testing-library/react-native';
import { encodePositions } from '@dustline/core/api/positionBatch';
import { MINUTE_MS } from '@dustline/core/time';
import { at } from '../../core/test/support/lines';
import { AppProvider } from '../src/components/AppProvider';
import { useRiderMarkers } from '../src/components/live/useRiderMarkers';
import { advanceClock, clock } from './support/clock';
import { seededApp } from './support/seededApp';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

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
    openSocket: (_url: string, listeners: any) => (socket = listeners),
    onReachability() {},
    hasWifi: () => false,
  };
  const { app, session } = await seededApp({ network });
  wrapper = function Wrapper(props) {
    return <AppProvider app={app} {...props} />;
  };
  const rally: any = { id: RALLY, type: 'event', state: 'live', members };
  session.scopes.store.setState({ scopes: { [RALLY]: rally } });
  session.net.store.setState({ token: 'token', expired: false });
  app.tick();
  hear(members, 0);
});

test('of 200 riders, one who moves makes one new marker', () => {
  const { result } = renderHook(() => useRiderMarkers(), { wrapper });
  const before = new Set(result.current);
  act(() => advanceClock(5000));
  hear([members[7]], 60);
  expect(result.current).toHaveLength(200);
  expect(result.current.filter((marker) => !before.has(marker))).toMatchObject([
    { label: 'Rider 7, Sweeper' },
  ]);
});

test('with no further news a marker greys, and then leaves the map unless it is sought', () => {
  const { result } = renderHook(() => useRiderMarkers(RALLY, members[3].userId), { wrapper });
  act(() => advanceClock(2 * MINUTE_MS));
  expect(result.current[0].label).toBe('Rider 0, silent');
  act(() => advanceClock(8 * MINUTE_MS));
  expect(result.current).toMatchObject([{ label: 'Rider 3, silent' }]);
});
