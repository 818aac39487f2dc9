import { useState, type ReactElement } from 'react';
import type { Route } from '@dustline/core/schemas/route';
import { useRoutePack } from '../../hooks/useRoutes';
import { useFeature } from '../../hooks/useSession';
import { type Pack } from '../../stores/packStore';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { ListRow } from '../kit/ListRow';
import { Sheet } from '../kit/Sheet';
import { PackCard } from './PackCard';
import { PackForm } from './PackForm';
import { usePackStatus } from './usePackStatus';

function reasonToUpdate(pack: Pack, regionVersion = pack.regionVersion): string | undefined {
  if (pack.routeChanged) return 'The route has changed. This pack still covers its old line.';
  if (regionVersion !== pack.regionVersion) return 'A newer map is out. This pack still works.';
  return undefined;
}

function HeldPack({ pack, onChange }: { pack: Pack; onChange: () => void }): ReactElement {
  const { label, icon } = usePackStatus(pack);
  const reason = useFeature('map', ({ region }) => reasonToUpdate(pack, region?.version));
  const offer = reason ? (
    <>
      <AppText color="secondary">{reason}</AppText>
      <Button icon="refresh" label="Update pack" onPress={onChange} />
    </>
  ) : (
    <Button tone="secondary" icon="layers" label="Change layers" onPress={onChange} />
  );
  return (
    <PackCard pack={pack} heading={{ title: label, icon }}>
      {pack.complete && offer}
    </PackCard>
  );
}

/** Offers a ride pack for any route, the rider's own or a shared one, and shows how it stands. */
export function RidePackCard({ route }: { route: Route }): ReactElement {
  const pack = useRoutePack(route.id);
  const [choosing, setChoosing] = useState(false);
  const open = (): void => setChoosing(true);
  const close = (): void => setChoosing(false);
  return (
    <>
      {pack ? (
        <HeldPack pack={pack} onChange={open} />
      ) : (
        <ListRow
          icon="cloud-download"
          title="Download for offline"
          detail="Map, fuel, food and detours with no signal"
          onPress={open}
        />
      )}
      {choosing && (
        <Sheet title="Ride pack" onClose={close}>
          <PackForm route={route} heldLayers={pack?.layers} onStarted={close} />
        </Sheet>
      )}
    </>
  );
}
