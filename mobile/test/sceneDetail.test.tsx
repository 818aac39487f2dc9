import { act, renderHook } from '@testing-library/react-native';
import { distanceM, toLatLon } from '@dustline/core/geo/point';
import { plannedLineOf, planOf } from '@dustline/core/planner/plannedLine';
import { moveStop, newStop } from '@dustline/core/planner/edits';
import { sampleRoute } from '@dustline/dev/phone/sampleItems';
import { fitLine } from '../src/components/map/cameras';
import { routeLines, type Marks } from '../src/components/map/sceneLines';
import { useSceneDetail } from '../src/components/map/useSceneDetail';
import { markerLayers } from '../src/config/theme';
import type { SceneCamera, SceneLine } from '../src/platform/mapScene';
import { draftLines } from '../src/screens/Planner/draftLines';

const route = sampleRoute('Sawtooth', 20_000);
route.geometry.forEach((point, i) => (point[2] = 20 * Math.sin(i / 6)));
const lines = routeLines(route, 12);
const { marks } = lines[2] as Marks;
const viewAt = (index: number) => ({ centre: toLatLon(route.geometry[index]), zoom: 16 });
const startOf = ({ points }: SceneLine) => toLatLon(points[0]);
const detailFor = (camera: SceneCamera, preview = false) =>
  renderHook(() => useSceneDetail(lines, [], camera, preview)).result;

test('a close view draws every steep stretch near it, and chooses again only after a while', () => {
  const detail = detailFor(viewAt(0));
  act(() => detail.current.follow(viewAt(9000)));
  const drawn = detail.current.lines;
  const near = marks.filter((mark) => distanceM(startOf(mark), viewAt(9000).centre) < 5000);
  expect(near.length).toBeGreaterThan(20);
  expect(drawn.map(({ id }) => id)).toEqual(expect.arrayContaining(near.map(({ id }) => id)));
  expect(drawn.length).toBeLessThan(marks.length / 5);
  act(() => detail.current.follow(viewAt(9050)));
  expect(detail.current.lines).toBe(drawn);
});

test('a preview draws few points, and still shows red all along a route that is steep', () => {
  const [, stroke, ...steep] = detailFor(fitLine(route.geometry), true).current.lines;
  expect(stroke.points.length + steep.length).toBeLessThan(500);
  for (const mark of marks)
    expect(steep.some((shown) => distanceM(startOf(shown), startOf(mark)) < 8000)).toBe(true);
});

test('an edit draws a long leg again only if it touches it', () => {
  const { plan } = planOf(route);
  const linesThrough = (stops: typeof plan.stops) =>
    draftLines({ ...plannedLineOf({ ...plan, stops }, {}), color: route.color }, 12) as SceneLine[];
  const before = linesThrough(plan.stops);
  const longer = [...plan.stops, newStop({ lat: 45, lon: 1 }, 'smart')];
  const added = linesThrough(longer).filter((line) => !before.includes(line));
  expect(added).toHaveLength(3);
  expect(added[1]).toMatchObject({
    points: [route.geometry.at(-1), [45, 1]],
    dash: expect.any(Array),
  });
  expect(linesThrough(moveStop(longer, 0, { lat: 42, lon: 1 }))[1].points[0]).toEqual([42, 1]);
});

test('a close view gets only the nearby part of a very long line, and of a crowd', () => {
  const { geometry } = sampleRoute('Long', 50_000);
  const long = [{ id: 'route', points: geometry, color: 'cyan', width: 6 }];
  const riders: any[] = Array.from({ length: 200 }, (_, i) => ({
    at: toLatLon(geometry[8000 + 10 * i]),
    zIndex: markerLayers.rider,
  }));
  const { centre } = viewAt(9000);
  const { result } = renderHook(() => useSceneDetail(long, riders, viewAt(9000), () => {}));
  const points = result.current.lines.flatMap((line) => line.points);
  expect(points.length).toBeLessThan(1000);
  for (const end of [points[0], points.at(-1)!])
    expect(distanceM(toLatLon(end), centre)).toBeGreaterThan(5000);
  expect(result.current.markers.length).toBeLessThan(50);
  expect(result.current.markers).toEqual(expect.arrayContaining(riders.slice(90, 110)));
});
