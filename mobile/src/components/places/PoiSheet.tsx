import { useState, type ReactElement } from 'react';
import { Refusal } from '@dustline/core/api/errors';
import type { LinePoint } from '@dustline/core/geo/point';
import type { PoiKind } from '@dustline/core/schemas/place';
import { formatDistance } from '@dustline/core/text/units';
import { useLoaded } from '../../hooks/useLoaded';
import { useSession, useUnits } from '../../hooks/useSession';
import { AppText } from '../kit/AppText';
import { Banner } from '../kit/Banner';
import { Chips } from '../kit/Chips';
import { Sheet } from '../kit/Sheet';
import { Awaited, EmptyState, FailureBanner } from '../kit/States';
import { ClearMarksButton } from './ClearMarksButton';
import { PLACE_KINDS } from './placeKinds';
import { PoiList } from './PoiList';
import { listAlong, listNearby } from './poiListing';
import { useOriginChoice } from './useOriginChoice';
import type { PlaceSheetProps } from './usePlaceSheet';
import { PoiKindTiles } from './PoiKindTiles';

const REACH = { km: { nearby: '5 km', route: '1 km' }, mi: { nearby: '3 mi', route: '0.6 mi' } };

export function PoiSheet({
  line,
  firstKind = 'fuel',
  origin: given,
  close,
  ...actions
}: PlaceSheetProps & { line?: readonly LinePoint[]; firstKind?: PoiKind }): ReactElement {
  const session = useSession();
  const units = useUnits();
  const { origin, chips } = useOriginChoice(given);
  const [kind, setKind] = useState(firstKind);
  const [scope, setScope] = useState<'nearby' | 'route'>(line ? 'route' : 'nearby');
  // The length is in the key because a Smart leg may arrive while the sheet is open.
  const { value, ...load } = useLoaded(
    `${kind} ${scope} ${origin?.isRider} ${line?.length}`,
    async () => {
      if (scope === 'route' && line) return listAlong(session, line, kind, units);
      if (origin) return listNearby(session, origin, kind, units);
      throw new Refusal(
        'invalid_input',
        'Allow location, or move the map to where you want to look.',
      );
    },
  );
  const listing = load.loading || load.error ? undefined : value;
  const reach = REACH[units];
  const centre = origin?.isRider ? 'you' : 'the middle of the map';

  return (
    <Sheet
      title={kind === 'fuel' || kind === 'food' ? 'Fuel and food' : PLACE_KINDS[kind].label}
      count={listing?.rows.length || undefined}
      height="100%"
      onClose={close}
    >
      <PoiKindTiles value={kind} onChange={setKind} />
      <Chips
        label="Where to look"
        options={[
          { value: 'nearby', label: `Nearby (${reach.nearby})` },
          { value: 'route', label: `Along route (${reach.route} corridor)`, disabled: !line },
        ]}
        value={scope}
        onChange={setScope}
      />
      {scope === 'nearby' && chips}
      {!listing && <Awaited {...load} />}
      {listing?.fromCache && (
        <FailureBanner
          error="Showing saved places. There may be more."
          remedy="signIn"
          retry={load.retry}
        />
      )}
      {listing?.covered && listing.missingM > 0 && (
        <Banner text={`No data for ${formatDistance(listing.missingM, units)} of this route.`} />
      )}
      {listing?.rows.length === 0 &&
        (listing.covered ? (
          <EmptyState
            icon={PLACE_KINDS[kind].icon}
            title={`No ${kind} here`}
            detail={`None is mapped within ${reach[scope]} of ${scope === 'route' ? 'the route' : centre}.`}
          />
        ) : (
          <EmptyState
            icon="map"
            title="No data for this area"
            detail="Dustline’s map does not reach here, so there may be places that it cannot list."
          />
        ))}
      {listing && listing.rows.length > 0 && (
        <>
          <AppText variant="caption" color="quiet">
            {scope === 'route'
              ? 'By distance along the route, with detours there and back'
              : `By distance from ${centre}`}
          </AppText>
          <PoiList rows={listing.rows} {...actions} />
        </>
      )}
      <ClearMarksButton />
    </Sheet>
  );
}
