import type { placeApi } from '@dustline/core/api/places';
import { overnightSchema } from '@dustline/core/schemas/overnight';
import { NEARBY_M } from '@dustline/core/schemas/place';
import type { ServerContext } from '../config/context';
import { listPoisAlong } from '../services/corridor.service';
import { listPoisNear, searchPlaces } from '../services/place.service';
import type { Controllers } from './controller';

function withPlaces(context: ServerContext): ServerContext {
  context.places.refuseUnlessLoaded();
  return context;
}

export const placeController: Controllers<typeof placeApi> = {
  nearby: (context, { query: { kind, radius, ...centre } }) =>
    listPoisNear(withPlaces(context), kind, centre, radius),
  corridor: (context, { query: { kind, polyline, radius } }) =>
    listPoisAlong(withPlaces(context), [kind], polyline, radius),
  overnights: (context, { query: { polyline } }) =>
    listPoisAlong(withPlaces(context), overnightSchema.shape.kind.options, polyline, NEARBY_M),
  search: (context, { query: { q, ...near } }) => searchPlaces(withPlaces(context), q, near),
};
