import { sourceOf } from '@dustline/core/importing/bytes';
import { routesIn, surveyFile } from '@dustline/core/importing/survey';
import { cellsByBlock, outlinesOf } from '@dustline/core/map/cells';
import { buildCourse } from '@dustline/core/navigation/course';
import { navigate, NAVIGATOR_START } from '@dustline/core/navigation/navigator';
import { cellsOf, tileKeysOf } from '@dustline/core/offline/packShape';
import { Recorder } from '@dustline/core/recording/recorder';
import { readGraph } from '@dustline/core/routing/graph';
import { joinGraphs } from '@dustline/core/routing/join';
import { matchWithHeights } from '@dustline/core/routing/lineHeights';
import { Router } from '@dustline/core/routing/router';
import { SWATCHES } from '@dustline/core/schemas/swatch';
import { finish } from '@dustline/core/steps';

/** What both engines run. Inputs and results are JSON, with bytes as lists of numbers. */
export const workloads = {
  importFile(bytes: number[]) {
    const survey = finish(surveyFile(sourceOf(Uint8Array.from(bytes)), 'Tour.gpx', SWATCHES[0]));
    return { landmarks: survey.landmarks, tracks: [...routesIn(survey)].filter(Boolean) };
  },
  replay({ route, fixes }: any) {
    const [course, recorder] = [buildCourse(route), new Recorder('replay', fixes[0].t)];
    let state = NAVIGATOR_START;
    const steps = fixes.map((fix: any) => {
      recorder.apply({ fix });
      const step = navigate(course, state, fix);
      state = step.state;
      return { progressM: state.progressM, events: step.events };
    });
    recorder.apply({ state: 'stopped', at: recorder.activeUntil });
    const { distanceM, movingTimeS, maxSpeedKmh } = recorder.track;
    return { steps, distanceM, movingTimeS, maxSpeedKmh };
  },
  pack: (shape: any) => ({
    tiles: finish(tileKeysOf(shape, ['topo'])),
    blocks: [...cellsByBlock(cellsOf(shape))],
    outlines: outlinesOf(cellsOf(shape)),
  }),
  roads({ extracts, leg, loops, line }: any) {
    const parts = extracts.map((bytes: number[]) => readGraph(Uint8Array.from(bytes).buffer));
    const graph = finish(joinGraphs(parts));
    const router = new Router(graph, { covers: () => true });
    return {
      leg: router.leg(leg),
      nearest: router.nearest({ ...leg, places: [leg.to] }),
      loops: router.loops(loops),
      match: finish(matchWithHeights(graph, line, () => undefined)),
    };
  },
};
