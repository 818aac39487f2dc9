import { useState, type ReactElement, type ReactNode } from 'react';
import { PACK_CORRIDOR_M } from '@dustline/core/routing/extract';
import { mapLayerSchema, type MapLayer } from '@dustline/core/schemas/region';
import { formatBytes, MEGABYTE } from '@dustline/core/text/bytes';
import { formatDistance } from '@dustline/core/text/units';
import { useAction } from '../../hooks/useAction';
import { useLoaded } from '../../hooks/useLoaded';
import { useFeature, useSession, useUnits } from '../../hooks/useSession';
import type { Pack, PackPlan, PackSubject } from '../../stores/packStore';
import { AppText } from '../kit/AppText';
import { Banner } from '../kit/Banner';
import { Card } from '../kit/Layout';
import { Sheet } from '../kit/Sheet';
import { FailureBanner } from '../kit/States';
import { SwitchRow } from '../kit/SwitchRow';
import { LAYERS } from '../map/LayerSheet';

/** A larger download waits for Wi-Fi unless the rider says otherwise. */
const MOBILE_DATA_BYTES = 100 * MEGABYTE;

interface PackSheetProps {
  subject: PackSubject;
  /** For a new area. Any other subject has its routes, or its pack, to go by. */
  plan?: PackPlan;
  /** The pack that this one replaces. */
  held?: Pack;
  onClose: () => void;
  /** Without this, the sheet closes. */
  onStarted?: () => void;
  children?: ReactNode;
}

export function PackSheet({
  subject,
  plan: given,
  held,
  onClose,
  onStarted = onClose,
  children,
}: PackSheetProps): ReactElement {
  const { map, packs, notices } = useSession();
  const reach = formatDistance(PACK_CORRIDOR_M, useUnits());
  const hasWifi = useFeature('packs', (state) => state.hasWifi);
  const [layers, setLayers] = useState(held?.layers ?? [map.store.getState().layer]);
  const [closeUp, setCloseUp] = useState(held?.shape.closeUp);
  const [wifiChoice, setWifiChoice] = useState<boolean>();
  const sizing = useLoaded(`${subject.id} ${closeUp}`, async () => {
    const plan = given ?? (await packs.planPack(subject));
    const shape = { ...plan.shape, closeUp: closeUp ?? plan.shape.closeUp };
    return { plan: { ...plan, shape }, ...(await packs.estimatePack(shape)) };
  });
  const sized = sizing.loading || sizing.error ? undefined : sizing.value;
  const bytes = sized
    ? layers.reduce((sum, layer) => sum + sized.bytes[layer], sized.bytes.roads)
    : 0;
  const heldBytes = layers.reduce((sum, layer) => sum + (sized?.heldBytes[layer] ?? 0), 0);
  const wifiOnly = wifiChoice ?? bytes > MOBILE_DATA_BYTES;
  const start = useAction(async () => {
    if (!sized) return;
    const named = given ? subject : sized.plan.subject;
    // A notice, since no part of the sheet is sure to be in view but its button.
    await packs
      .startPack({ ...sized.plan, subject: named, layers, bytes, wifiOnly }, heldBytes)
      .then(onStarted, notices.showFailure);
  });
  const toggle = (toggled: MapLayer): void =>
    setLayers(
      mapLayerSchema.options.filter((layer) => layers.includes(layer) !== (layer === toggled)),
    );

  function buttonLabel(): string {
    if (layers.length === 0) return 'Choose a layer';
    if (sizing.loading) return 'Working out the size';
    if (!sized) return 'Download';
    return wifiOnly && !hasWifi
      ? `Download ${formatBytes(bytes)} on Wi-Fi`
      : `Download about ${formatBytes(bytes)}`;
  }

  const where =
    subject.kind === 'area'
      ? 'in this area'
      : `within ${reach} of ${subject.kind === 'route' ? 'the route' : 'each route'}`;
  return (
    <Sheet
      title={subject.kind === 'area' ? 'Offline area' : 'Ride pack'}
      onClose={onClose}
      action={{
        icon: 'cloud-download',
        label: buttonLabel(),
        busy: sizing.loading || start.busy,
        disabled: !sized || layers.length === 0,
        onPress: start.run,
      }}
    >
      <AppText color="secondary">
        The map, roads, heights and places {where}.
        {heldBytes >= MEGABYTE &&
          ` About ${formatBytes(heldBytes)} is on this phone already, and is fetched only where it has changed.`}
      </AppText>
      {sized?.leavesMap && (
        <Banner
          tone="warning"
          text={`Part of this ${subject.kind} lies beyond Dustline’s detailed map.`}
        />
      )}
      <FailureBanner tone="error" {...sizing} />
      {children}
      <Card gap="xs">
        {mapLayerSchema.options.map((layer) => (
          <SwitchRow
            key={layer}
            icon={LAYERS[layer].icon}
            title={LAYERS[layer].name}
            detail={sized && formatBytes(sized.bytes[layer])}
            value={layers.includes(layer)}
            onChange={() => toggle(layer)}
          />
        ))}
        <SwitchRow
          icon="search"
          title="Close-up detail"
          detail="Sharper, and larger"
          value={closeUp ?? sizing.value?.plan.shape.closeUp ?? !given}
          onChange={setCloseUp}
        />
        <SwitchRow icon="wifi" title="Only on Wi-Fi" value={wifiOnly} onChange={setWifiChoice} />
      </Card>
    </Sheet>
  );
}
