import type { placeApi } from '@dustline/core/api/places';
import { listPoisAlong } from '../services/corridor.service';
import { listPoisNear, searchPlaces } from '../services/place.service';
import type { Controllers } from './controller';

export const placeController: Controllers<typeof placeApi> = {
  nearby: (context, { query: { kind, radius, ...centre } }) =>
    listPoisNear(context, kind, centre, radius),
  corridor: (context, { query: { kind, polyline, radius } }) =>
    listPoisAlong(context, kind, polyline, radius),
  search: (context, { query: { q, ...near } }) => searchPlaces(context, q, near),
};
