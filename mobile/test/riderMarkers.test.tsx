import { act, renderHook } from '@testing-library/react-native';
import { encodePositions } from '@dustline/core/api/positionBatch';
import { MINUTE_MS } from '@dustline/core/time';
import { at } from '../../core/test/support/lines';
import { useRiderMarkers } from '../src/components/live/useRiderMarkers';
import { acceptPositions } from '../src/services/live/positions.service';
import { useRidersStore } from '../src/stores/ridersStore';
import { useSessionStore } from '../src/stores/sessionStore';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

const members = Array.from({ length: 200 }, (_, i) => ({
  userId: `${i}`,
  scopeId: 'rally',
  displayName: `Rider ${i}`,
  role: i === 7 ? 'sweeper' : 'member',
  sharing: true,
}));

function hear(riders: typeof members, northM: number) {
  const ts = Date.now();
  const positions = riders.map(({ userId, scopeId }) => ({
    userId,
    scopeId,
    ...at(Number(userId), northM),
    headingDeg: 0,
    speedKmh: 40,
    ts,
    stillSince: ts,
  }));
  act(() => acceptPositions(encodePositions('rally', positions, ts)));
}

beforeEach(() => {
  useSessionStore.setState({ rider: { id: 'me', units: 'km' } as any });
  useRidersStore.setState({
    scopes: { rally: { id: 'rally', type: 'event', state: 'live', members } as any },
  });
  hear(members, 0);
});

test('of 200 riders, one who moves makes one new marker', () => {
  const { result } = renderHook(() => useRiderMarkers());
  const before = new Set(result.current);
  act(() => jest.advanceTimersByTime(5000));
  hear([members[7]], 60);
  expect(result.current).toHaveLength(200);
  expect(result.current.filter((marker) => !before.has(marker))).toMatchObject([
    { label: 'Rider 7, Sweeper' },
  ]);
});

test('with no further news a marker greys, and then leaves the map unless it is sought', () => {
  const { result } = renderHook(() => useRiderMarkers('rally', '3'));
  act(() => jest.advanceTimersByTime(2 * MINUTE_MS));
  expect(result.current[0].label).toBe('Rider 0, silent');
  act(() => jest.advanceTimersByTime(8 * MINUTE_MS));
  expect(result.current).toMatchObject([{ label: 'Rider 3, silent' }]);
});
