import { Refusal } from '@dustline/core/api/errors';
import { digestFields } from '@dustline/core/library/merge';
import { plannedLineOf, hasLength, planOf } from '@dustline/core/planner/plannedLine';
import {
  insertAlong,
  newStop,
  type NamedPoint,
  type PassedPoint,
} from '@dustline/core/planner/edits';
import { legsOf, type Plan, type PlannedLeg, type Stop } from '@dustline/core/planner/plan';
import { MAX_LINE_POINTS } from '@dustline/core/schemas/common';
import { MAX_WAYPOINTS, type Route } from '@dustline/core/schemas/route';
import type { Notice } from '../../stores/noticeStore';
import {
  createPlannerStore,
  type Draft,
  type DraftStep,
  type PlannerState,
} from '../../stores/plannerStore';
import { persistStore } from '../storage/persistedStore.service';
import { storedDraft } from './draftStorage.service';
import { createLegFinder, type PlannerNeeds } from './legShapes.service';

const UNDO_STEPS = 100;

export const NO_LENGTH_MESSAGE = 'This route has no length yet. Add a point farther away.';

export type Planner = ReturnType<typeof createPlanner>;

export function createPlanner(needs: PlannerNeeds) {
  const { runtime, notices, rider, library } = needs;
  const store = createPlannerStore();
  const legFinder = createLegFinder(needs, store);
  const stored = storedDraft(needs);
  /** It takes back the last edit, so it ends with the next one. */
  let offer: Notice['action'];

  persistStore(runtime, store, {
    load: stored.load,
    save({ undoable: _undoable, redoable: _redoable, ...draft }) {
      const inUse = legsOf(draft.plan, {}).map(({ key }) => [key, draft.shapes[key]]);
      return stored.save({ ...draft, shapes: Object.fromEntries(inUse) });
    },
  });
  runtime.add({ start: () => void legFinder.settleLegs() });

  function step(changes: Partial<PlannerState>, from = store.getState()): void {
    if (offer && notices.store.getState().latest?.action === offer) notices.hideNotice();
    store.setState({ ...from, ...changes }, true);
    void legFinder.settleLegs();
  }

  function travel(from: 'undoable' | 'redoable', to: 'undoable' | 'redoable'): void {
    const { plan, color, ...state } = store.getState();
    const [next, ...rest] = state[from];
    if (next) step({ ...next, [from]: rest, [to]: [{ plan, color }, ...state[to]] });
  }

  async function finishedRoute(name: string): Promise<Route> {
    await legFinder.settleLegs();
    const route = planner.draftAsRoute(name);
    if (!hasLength(route)) throw new Refusal('invalid_input', NO_LENGTH_MESSAGE);
    if (route.geometry.length > MAX_LINE_POINTS || route.waypoints.length > MAX_WAYPOINTS) {
      throw new Refusal('too_large', 'This route is too long to save as one. Split it into days.');
    }
    return route;
  }

  const planner = {
    ...legFinder,
    store,
    changeDraft(changes: Partial<DraftStep>): void {
      const { plan, color, undoable: earlier } = store.getState();
      const undoable = [{ plan, color }, ...earlier].slice(0, UNDO_STEPS);
      step({ ...changes, undoable, redoable: [], changed: true });
    },
    changePlan: (changes: Partial<Plan>): void =>
      planner.changeDraft({ plan: { ...store.getState().plan, ...changes } }),
    editStops(edit: (stops: Stop[], legs: PlannedLeg[]) => Stop[]): void {
      const { plan, shapes } = store.getState();
      planner.changePlan({ stops: edit(plan.stops, legsOf(plan, shapes)) });
    },
    appendStop: (place: NamedPoint): void =>
      planner.editStops((stops) => [...stops, newStop(place, store.getState().mode)]),
    /** Adds a place where the route passes it. */
    visitPlace(place: PassedPoint): void {
      if (store.getState().plan.stops.length < 2) return planner.appendStop(place);
      planner.editStops((stops, legs) => insertAlong(stops, legs, place));
      if (place.atM !== undefined) return;
      const onPress = (): void => {
        planner.undoEdit();
        planner.appendStop(place);
      };
      offer = { label: 'Make finish', onPress };
      notices.showNotice('Added on the way.', { action: offer });
    },
    undoEdit: () => travel('undoable', 'redoable'),
    redoEdit: () => travel('redoable', 'undoable'),
    /** Replaces the draft. A screen asks with `mayReplaceDraft` first. */
    startDraft: (draft: Partial<Draft> = {}) => step(draft, store.getInitialState()),
    /** Someone else's route, such as an event's, is edited as a copy. */
    editRoute(route: Route): void {
      const { id, createdAt, updatedAt, name, color, landmarks, ownHeights } = route;
      const editing =
        route.ownerId === rider().id
          ? { id, createdAt, updatedAt, fields: digestFields(route) }
          : undefined;
      planner.startDraft({ ...planOf(route), name, color, landmarks, ownHeights, editing });
    },
    planThrough(points: readonly NamedPoint[], name: string): void {
      const stops = points.map((point) => newStop(point, 'smart'));
      planner.startDraft({ plan: { profile: 'offroad', stops }, name, changed: true });
    },
    draftAsRoute(name: string): Route {
      const { plan, shapes, color, landmarks, ownHeights, editing } = store.getState();
      return {
        kind: 'route',
        ...plannedLineOf(plan, shapes),
        ...library.newIdentity(),
        ...(editing && { id: editing.id, createdAt: editing.createdAt }),
        name,
        color: color ?? rider().defaultColor,
        landmarks,
        ownHeights,
      };
    },
    /** Saves the draft, in place of the route that it edits if there is one. */
    async saveDraft(name: string): Promise<Route> {
      const route = await finishedRoute(name);
      await library.saveItem(route, store.getState().editing);
      planner.startDraft();
      return route;
    },
    async saveDraftAsNew(name: string): Promise<Route> {
      const suffix = name === store.getState().name ? ' (copy)' : '';
      const route = await library.saveCopy(await finishedRoute(name), suffix);
      planner.startDraft();
      return route;
    },
  };
  return planner;
}
