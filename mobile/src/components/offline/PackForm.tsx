import { useState, type ReactElement } from 'react';
import { PACK_CORRIDOR_M } from '@dustline/core/routing/extract';
import { mapLayerSchema, type MapLayer } from '@dustline/core/schemas/region';
import type { Route } from '@dustline/core/schemas/route';
import { formatBytes } from '@dustline/core/text/bytes';
import { formatDistance } from '@dustline/core/text/units';
import { useAction } from '../../hooks/useAction';
import { useLoaded } from '../../hooks/useLoaded';
import { useSession, useUnits } from '../../hooks/useSession';
import { AppText } from '../kit/AppText';
import { Banner } from '../kit/Banner';
import { FailureBanner } from '../kit/States';
import { Button } from '../kit/Button';
import { Card } from '../kit/Layout';
import { SwitchRow } from '../kit/SwitchRow';
import { LAYERS } from '../map/LayerSheet';

interface PackFormProps {
  route: Route;
  heldLayers?: MapLayer[];
  onStarted: () => void;
}

export function PackForm({ route, heldLayers, onStarted }: PackFormProps): ReactElement {
  const session = useSession();
  const reach = formatDistance(PACK_CORRIDOR_M, useUnits());
  const [layers, setLayers] = useState(heldLayers ?? [session.map.store.getState().layer]);
  const estimate = useLoaded(route.id + route.updatedAt, () =>
    session.packs.estimatePack(route.geometry),
  );
  const sizes = estimate.value?.bytes;
  const total = sizes ? layers.reduce((sum, layer) => sum + sizes[layer], sizes.roads) : 0;
  const start = useAction(() => session.packs.startPack(route, layers, total).then(onStarted));
  const toggle = (toggled: MapLayer): void =>
    setLayers(
      mapLayerSchema.options.filter((layer) => layers.includes(layer) !== (layer === toggled)),
    );

  function buttonLabel(): string {
    if (layers.length === 0) return 'Choose a layer';
    if (estimate.loading) return 'Working out the size';
    return sizes ? `Download about ${formatBytes(total)}` : 'Download';
  }

  return (
    <>
      <AppText color="secondary">
        The map, fuel, food and roads within {reach} of the route. Best fetched on Wi-Fi.
      </AppText>
      <Card gap="sm">
        {mapLayerSchema.options.map((layer) => (
          <SwitchRow
            key={layer}
            bare
            icon={LAYERS[layer].icon}
            title={LAYERS[layer].name}
            detail={sizes && formatBytes(sizes[layer])}
            value={layers.includes(layer)}
            onChange={() => toggle(layer)}
          />
        ))}
      </Card>
      {estimate.value?.leavesMap && (
        <Banner tone="warning" text="Part of this route lies beyond Dustline’s detailed map." />
      )}
      {estimate.error && (
        <FailureBanner
          tone="error"
          error={estimate.error}
          remedy={estimate.remedy}
          onRetry={estimate.retry}
        />
      )}
      {start.error && <Banner tone="error" text={start.error} />}
      <Button
        icon="cloud-download"
        label={buttonLabel()}
        busy={estimate.loading || start.busy}
        disabled={!sizes || layers.length === 0}
        onPress={start.run}
      />
    </>
  );
}
