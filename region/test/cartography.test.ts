import fc from 'fast-check';
import { lineClassOf } from '../src/tiles/build/classify';
import { placeLabels } from '../src/tiles/build/placeLabels';
import { lineSubjects, pointSubjects, waysideSubjects } from '../src/tiles/build/subjects';
import { LABEL_REACH, labelBoxes, overlaps } from '../src/tiles/label';

const tagsOf = (text) => Object.fromEntries(text.split(' ').map((tag) => tag.split('=')));
const road = (tags, line) => lineSubjects(tags, line, lineClassOf(tags));
const textsAt = (zoom, subjects) => [...placeLabels(subjects.flat(), zoom)].map(({ text }) => text);
const HERE = { lat: 42.5, lon: 1.5 };

describe('how a way is drawn', () => {
  it.each([
    ['highway=track', 'unknown', 11],
    ['highway=track tracktype=grade2', 'gravel', 11],
    ['highway=track tracktype=grade5', 'rough', 11],
    ['highway=track surface=gravel ref=F26', 'gravel', 8],
    ['highway=track motor_vehicle=forestry', 'closed', 12],
    ['highway=track access=no motorcycle=yes', 'unknown', 11],
    ['highway=path', 'path', 13],
    ['highway=path motorcycle=designated', 'trail', 11],
    ['highway=secondary', 'secondary', 8],
    ['highway=secondary surface=gravel', 'unpavedRoad', 8],
  ])('%s is %s from zoom %i', (tags, kind, minZoom) => {
    expect(lineClassOf(tagsOf(tags))).toEqual({ kind, minZoom });
  });

  it.each([
    ['barrier=gate', ['gate']],
    ['barrier=gate locked=yes', ['barrier']],
    ['barrier=cattle_grid', []],
    ['ford=yes', ['ford']],
    ['mountain_pass=yes name=Coll', ['pass']],
  ])('%s on it is marked as %j', (tags, kinds) => {
    expect(waysideSubjects(tagsOf(tags), HERE).map(({ kind }) => kind)).toEqual(kinds);
  });
});

describe('labels', () => {
  it('never collide, nor reach a tile that would not look for them', () => {
    const offset = fc.integer({ min: 0, max: 400 }).map((steps) => steps / 10_000);
    const point = fc.tuple(offset, offset).map(([north, east]) => [42.5 + north, 1.5 + east]);
    const name = fc.stringMatching(/^[A-Z][a-zW ]{2,40}$/, { size: 'max' });
    const kind = fc.constantFrom(
      'place=town',
      'place=hamlet',
      'natural=peak ele=2000',
      'amenity=fuel',
    );
    const subjects = fc.oneof(
      fc
        .tuple(kind, name, point)
        .map(([tags, name, [lat, lon]]) => pointSubjects({ ...tagsOf(tags), name }, { lat, lon })),
      fc
        .tuple(name, fc.array(point, { minLength: 2, maxLength: 4 }))
        .map(([name, line]) => road({ highway: 'primary', name, ref: 'N-1' }, line)),
    );
    fc.assert(
      fc.property(
        fc.array(subjects, { minLength: 20 }),
        fc.integer({ min: 11, max: 15 }),
        (all, zoom) => {
          const labels = [...placeLabels(all.flat(), zoom)];
          const boxes = labels.flatMap((label) => labelBoxes(label).map((box) => ({ label, box })));
          const colliding = boxes.filter((a) =>
            boxes.some((b) => a.label !== b.label && overlaps(a.box, b.box)),
          );
          expect(labels).not.toEqual([]);
          expect(colliding).toEqual([]);
          expect(boxes.filter(({ box }) => box[2] - box[0] > 2 * LABEL_REACH)).toEqual([]);
        },
      ),
      { numRuns: 25 },
    );
  });

  it('give way to the larger town and the higher peak', () => {
    const winner = (...rivals) =>
      textsAt(
        13,
        rivals.map((tags) => pointSubjects(tagsOf(tags), HERE)),
      );
    expect(
      winner('place=town name=Small population=900', 'place=town name=Big population=9000'),
    ).toEqual(['Big']);
    expect(winner('natural=peak name=Low ele=2100', 'natural=peak name=High ele=2900.4')).toEqual([
      'High\n2900 m',
    ]);
  });

  it('read from left to right, and keep off hairpins', () => {
    const tags = { highway: 'tertiary', name: 'Carretera del Port' };
    const [westward] = placeLabels(
      road(tags, [
        [42.5, 1.52],
        [42.5, 1.5],
      ]),
      14,
    );
    expect(westward.points[0][0]).toBeLessThan(westward.points.at(-1)[0]);
    const hairpins = Array.from({ length: 30 }, (_, i) => [
      42.5 + i * 0.0003,
      1.5 + (i % 2) * 0.003,
    ]);
    expect(textsAt(14, road(tags, hairpins))).toEqual([]);
  });

  it.each([
    [{ name: 'Þórsmörk' }, 'Þórsmörk'],
    [{ name: 'Жабљак', 'name:en': 'Zabljak' }, 'Жабљак'],
    [{ name: 'მესტია', 'name:en': 'Mestia' }, 'Mestia'],
    [{ name: 'Imilchil ⵉⵎⵉⵍⵛⵉⵍ إملشيل' }, 'Imilchil'],
  ])('write %j in letters that the font has', (names, text) => {
    expect(textsAt(13, pointSubjects({ place: 'village', ...names }, HERE))).toEqual([text]);
  });
});
