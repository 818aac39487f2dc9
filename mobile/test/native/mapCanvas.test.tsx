import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, View } from 'react-native';
import { at } from '../../../core/test/support/lines';
import { growingTrackLines } from '../../src/components/recording/trackLines';
import type { MapCanvasProps, MapScene, SceneLine } from '../../src/platform/mapScene';
import { NativeMapCanvas } from '../../src/platform/native/map/NativeMapCanvas';

const mockAdded: string[] = [];
const mockRendered: string[] = [];
const mockAnimateCamera = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useEffect, useImperativeHandle, useState } = jest.requireActual('react');
  const part = (kind: string) =>
    function Part({ ref, ...props }: any) {
      const [name] = useState(props.strokeColor ?? props.accessibilityLabel ?? kind);
      mockRendered.push(name);
      useEffect(() => void mockAdded.push(name), [name]);
      useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
      return createElement(kind, { testID: kind, ...props });
    };
  return {
    __esModule: true,
    default: part('MapView'),
    UrlTile: part('UrlTile'),
    Polygon: part('Polygon'),
    Polyline: part('Polyline'),
    Marker: part('Marker'),
  };
});

const centre = { lat: 42.5, lon: 1.5 };
const tiles = (layer: 'street' | 'topo') => ({
  layer,
  urlTemplate: `https://s/${layer}/{z}/{x}/{y}`,
  cacheFolder: `tiles/${layer}`,
  offline: false,
});
const line = (color: string, dash?: [number, number]): SceneLine => ({
  id: color,
  color,
  dash,
  width: 6,
  points: [
    [42, 1],
    [43, 2],
  ],
});
const marker = (id: string, more = {}) => ({
  id,
  label: id,
  at: centre,
  view: <View />,
  look: '',
  width: 44,
  height: 44,
  ...more,
});
const touchAt = (latitude: number, action?: string) => ({
  nativeEvent: { action, coordinate: { latitude, longitude: 1.5 } },
});
const native = (kind: string) => screen.getByTestId(kind);

function draw(changes: Partial<MapScene> = {}, handlers: Partial<MapCanvasProps> = {}) {
  const scene = {
    tiles: tiles('street'),
    lines: [],
    markers: [],
    camera: { centre, zoom: 14 },
    ...changes,
  };
  render(<NativeMapCanvas scene={scene} interactive {...handlers} />);
  fireEvent(native('map'), 'layout', { nativeEvent: { layout: { width: 512, height: 800 } } });
  return (next: Partial<MapScene>, props = handlers) => {
    mockAdded.length = mockRendered.length = 0;
    screen.rerender(<NativeMapCanvas scene={{ ...scene, ...next }} interactive {...props} />);
  };
}

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
    mockAnimateCamera.mockClear();
  });

  test('our tiles replace the vendor’s, and are cached under a plain path', () => {
    draw();
    expect(native('MapView').props.mapType).toBe(os === 'android' ? 'none' : 'standard');
    expect(native('UrlTile').props).toEqual({
      testID: 'UrlTile',
      urlTemplate: 'https://s/street/{z}/{x}/{y}',
      tileCachePath: expect.stringMatching(/^\/.*phone files .*\/Documents\/tiles\/street$/),
      tileSize: 512,
      maximumNativeZ: 17,
      offlineMode: false,
      shouldReplaceMapContent: true,
      zIndex: -1,
    });
  });

  test('a new layer is added first, with every line again after it', () => {
    draw({ lines: [line('black'), line('cyan')] })({ tiles: tiles('topo') });
    expect(mockAdded).toEqual(['UrlTile', 'black', 'cyan']);
  });

  test('night’s shade lies over the same tiles and under every line, and stays as the map moves', () => {
    const redraw = draw({ lines: [line('cyan')] });
    const byDay = native('UrlTile').props;
    redraw({}, { dimmed: true });
    expect(mockAdded).toEqual(['UrlTile', 'Polygon', 'cyan']);
    expect(native('UrlTile').props).toEqual(byDay);
    expect(native('Polygon').props.zIndex).toBeLessThan(native('Polyline').props.zIndex);
    redraw({ camera: { centre: { lat: 42.6, lon: 1.6 }, zoom: 14 } }, { dimmed: true });
    expect(mockAdded).toEqual([]);
  });

  test('a long press on the map gives its place', () => {
    const onLongPress = jest.fn();
    draw({}, { onLongPress });
    fireEvent(native('MapView'), 'longPress', touchAt(42.4));
    expect(onLongPress.mock.calls).toEqual([[{ lat: 42.4, lon: 1.5 }]]);
  });

  test('a changed line is added again with those above it, and none below', () => {
    const lines = [line('black'), line('cyan'), line('red')];
    draw({ lines })({ lines: [lines[0], line('cyan'), lines[2]] });
    expect(mockAdded).toEqual(['cyan', 'red']);
    expect(screen.getAllByTestId('Polyline').map(({ props }) => props.zIndex)).toEqual([1, 2, 3]);
  });

  test('a line that comes back goes under those above it', () => {
    const lines = [line('cyan'), line('white')];
    const redraw = draw({ lines });
    redraw({ lines: lines.slice(1) });
    expect(mockAdded).toEqual([]);
    redraw({ lines });
    expect(mockAdded).toEqual(['cyan', 'white']);
  });

  test('a fix at the end of a 12-hour recording adds three lines again', () => {
    const pointAt = (t: number) => ({ ...at(0, t * 10), t, accuracyM: 5 });
    const points = Array.from({ length: 12 * 3600 }, (_, t) => pointAt(t));
    const redraw = draw({ lines: growingTrackLines(points, points.length) });
    redraw({ lines: growingTrackLines(points, points.push(pointAt(points.length))) });
    expect(mockAdded).toHaveLength(3);
  });

  test('a map that is covered before it is ready starts afresh, and a ready one stays', () => {
    const redraw = draw();
    redraw({}, { covered: true });
    expect(screen.queryByTestId('MapView')).toBeNull();
    redraw({}, { covered: false });
    fireEvent(native('MapView'), 'mapReady');
    redraw({}, { covered: true });
    expect(native('MapView')).toBeOnTheScreen();
  });

  test('a press on the rider’s own arrow goes to the marker under it, or else to the map', () => {
    const [onWaypoint, onPress] = [jest.fn(), jest.fn()];
    const redraw = draw({ markers: [marker('self')] }, { onPress });
    fireEvent(screen.getByLabelText('self'), 'press');
    redraw({ markers: [marker('start', { onPress: onWaypoint }), marker('self')] });
    fireEvent(screen.getByLabelText('self'), 'press');
    expect([onPress.mock.calls, onWaypoint.mock.calls]).toEqual([[[centre]], [[]]]);
  });

  test('dashes are square, and in the platform’s unit', () => {
    draw({ lines: [line('cyan', [12, 10])] });
    const scale = os === 'android' ? PixelRatio.get() : 1;
    expect(native('Polyline').props).toMatchObject({
      lineCap: 'butt',
      lineDashPattern: [12 * scale, 10 * scale],
    });
  });

  test('the camera waits for the map, and carries both zoom and altitude', () => {
    const bounds = { south: -0.01, north: 0.01, west: 0, east: 360 / 2 ** 11 };
    draw({ camera: { bounds, padding: { top: 0, right: 0, bottom: 0, left: 0 } } });
    expect(mockAnimateCamera).not.toHaveBeenCalled();
    fireEvent(native('MapView'), 'mapReady');
    expect(mockAnimateCamera.mock.calls[0][0]).toEqual({
      center: { latitude: expect.closeTo(0), longitude: expect.closeTo(bounds.east / 2, 5) },
      zoom: expect.closeTo(12),
      altitude: expect.closeTo(57_000, -3),
      heading: 0,
      pitch: 0,
    });
  });

  test('a marker’s press does not also press the map', () => {
    const [onMarker, onPress] = [jest.fn(), jest.fn()];
    draw({ markers: [marker('a', { onPress: onMarker })] }, { onPress });
    fireEvent(native('MapView'), 'press', touchAt(41, 'marker-press'));
    fireEvent(native('MapView'), 'press', touchAt(42));
    fireEvent(native('Marker'), 'press');
    fireEvent(native('MapView'), 'press', touchAt(43));
    expect(onMarker).toHaveBeenCalledTimes(1);
    expect(onPress.mock.calls).toEqual([[{ lat: 42, lon: 1.5 }]]);
  });

  test('a marker let go where it jumped to was held, and one carried on was dragged', () => {
    const [onLongPress, onDragEnd] = [jest.fn(), jest.fn()];
    draw({ markers: [marker('a', { onLongPress, onDragEnd })] });
    fireEvent(native('MapView'), 'regionChangeComplete', {
      latitude: 42.5,
      longitude: 1.5,
      longitudeDelta: 0.04,
    });
    for (const droppedAt of [42.5031, 42.52]) {
      fireEvent(native('Marker'), 'drag', touchAt(42.503));
      fireEvent(native('Marker'), 'dragEnd', touchAt(droppedAt));
    }
    expect(onLongPress).toHaveBeenCalledTimes(1);
    expect(onDragEnd.mock.calls).toEqual([[{ lat: 42.52, lon: 1.5 }]]);
  });

  test('one rider moving among 200 redraws one marker', () => {
    const markers = Array.from({ length: 200 }, (_, i) => marker(`rider ${i}`));
    const redraw = draw({ markers, lines: [line('cyan')] });
    redraw({
      markers: markers.map((rider, i) =>
        i === 7 ? { ...rider, at: { lat: 42.6, lon: 1.5 } } : rider,
      ),
    });
    expect(mockRendered).toEqual(['MapView', 'UrlTile', 'rider 7']);
  });
});

test('with no signal Android zooms no closer than it can enlarge a pack’s tiles', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const redraw = draw({ tiles: { ...tiles('street'), offline: true } });
  expect(native('MapView').props.maxZoomLevel).toBe(17);
  redraw({ tiles: tiles('street') });
  expect(native('MapView').props.maxZoomLevel).toBe(20);
});
