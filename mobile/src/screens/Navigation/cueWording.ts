import { isLastKnown, isWayBack } from '@dustline/core/navigation/destination';
import type { Detour } from '@dustline/core/navigation/journey';
import type { Instruction } from '@dustline/core/navigation/outlook';
import { compassPoint, HERE_M, signTitle } from '@dustline/core/navigation/phrases';
import type { Route } from '@dustline/core/schemas/route';
import type { Units } from '@dustline/core/schemas/user';
import { distanceMeasure, type Measure } from '@dustline/core/text/units';
import type { GuidanceState } from '../../stores/guidanceStore';

/** A rider this near to the line is on it, though guidance takes a few fixes to be sure. */
const AT_LINE_M = 10;

interface CueWording {
  figure?: Measure;
  title: string;
  detail?: string;
}

function whyByBearing(detour?: Detour, wayProblem?: string): string {
  if (detour?.shortfallM === undefined)
    return wayProblem ? 'No routing: straight line' : 'Finding a way…';
  return isWayBack(detour.to) ? 'to join the route' : 'No way goes nearer';
}

export function cueWording(
  instruction: Instruction,
  { journey, route, wayProblem }: GuidanceState & { route?: Route },
  units: Units,
): CueWording {
  const detour = journey?.detour;
  const goal = detour?.to.name ?? route?.name;
  const figure = 'inM' in instruction ? distanceMeasure(instruction.inM, units) : undefined;
  const side = 'to' in instruction ? compassPoint(instruction.bearingDeg) : '';
  switch (instruction.kind) {
    case 'waiting':
      if (journey?.fix && detour?.to.purpose === 'way-round')
        return {
          title: 'Blocked ahead',
          detail: wayProblem ? 'No way round found' : 'Finding a way round…',
        };
      return { title: 'Waiting for GPS', detail: goal };
    case 'arrived':
      return {
        title: isLastKnown(detour?.to) ? 'Last seen here' : 'You have arrived',
        detail: goal,
      };
    case 'wrong-way':
      return { title: 'Wrong way', detail: 'Turn around when it is safe' };
    case 'approaching':
    case 'off-route': {
      const line = detour ? 'way' : 'route';
      if (instruction.inM < AT_LINE_M) return { title: `At the ${line}`, detail: 'Ride along it' };
      return instruction.kind === 'approaching'
        ? { figure, title: `Head ${side}`, detail: `to join the ${line}` }
        : { figure, title: 'Off route', detail: `The route is ${side}` };
    }
    case 'direct':
      return { figure, title: `Head ${side}`, detail: whyByBearing(detour, wayProblem) };
    case 'follow':
      return {
        figure,
        title: 'Follow the line',
        detail: detour || route?.guide ? undefined : 'No junction cues yet',
      };
    case 'turn': {
      const { inM, followedBy, road } = instruction;
      return {
        figure: inM < HERE_M ? { value: 'Now', unit: '' } : figure,
        title: signTitle(instruction),
        detail: followedBy ? `then ${signTitle(followedBy).toLowerCase()}` : road,
      };
    }
  }
}
