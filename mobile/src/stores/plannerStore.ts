import { createStore, type StoreApi } from 'zustand';
import type { FieldDigests } from '@dustline/core/library/merge';
import type { LegShapes, Plan } from '@dustline/core/planner/plan';
import type { Swatch } from '@dustline/core/schemas/swatch';
import type { Landmark, LegMode, Route } from '@dustline/core/schemas/route';

export interface Draft {
  plan: Plan;
  shapes: LegShapes;
  /** The mode of the next leg that the rider adds. */
  mode: LegMode;
  /** Absent while it is the rider's default. */
  color?: Swatch;
  name: string;
  landmarks: Landmark[];
  ownHeights?: Route['ownHeights'];
  /** The saved route that this draft will replace. */
  editing?: Pick<Route, 'id' | 'createdAt' | 'updatedAt'> & { fields?: FieldDigests };
  /** Holds work that is saved nowhere else. */
  changed: boolean;
}

/** All that Undo takes back. */
export type DraftStep = Pick<Draft, 'plan' | 'color'>;

export interface PlannerState extends Draft {
  undoable: DraftStep[];
  redoable: DraftStep[];
}

export const createPlannerStore = (): StoreApi<PlannerState> =>
  createStore(() => ({
    plan: { profile: 'offroad', stops: [] },
    shapes: {},
    mode: 'smart',
    name: '',
    landmarks: [],
    changed: false,
    undoable: [],
    redoable: [],
  }));

export const hasUnsavedWork = ({ changed, plan }: Draft): boolean =>
  changed && plan.stops.length > 0;
