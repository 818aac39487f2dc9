import type { ReactElement } from 'react';
import { bytesMeasure, formatBytes } from '@dustline/core/text/bytes';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Figures, type Figure } from '../../components/kit/Figures';
import { Card } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { ask } from '../../components/kit/prompts';
import { Screen, Section } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/States';
import { useLoaded } from '../../hooks/useLoaded';
import { useFeature, useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { CACHE_CAP_BYTES } from '../../services/offline/tileCache.service';
import { StoredPack } from './StoredPack';

const sizeFigure = (label: string, bytes: number | undefined): Figure =>
  bytes === undefined ? { label, value: '…' } : { label, ...bytesMeasure(bytes) };

export function StorageScreen({ navigation }: ScreenProps<'Storage'>): ReactElement {
  const session = useSession();
  const packs = useFeature('packs', (state) => state.packs);
  const complete = packs.filter((pack) => pack.complete);
  const paused = useFeature(
    'packs',
    ({ progress }) => packs.filter(({ id }) => progress[id]?.failure).length,
  );
  const usage = useLoaded(`${packs.length} ${complete.length} ${paused}`, async () => ({
    ...(await session.tileCache.usage()),
    free: await session.phone.files.freeBytes(),
  }));
  const askToClear = (): Promise<boolean> =>
    ask(session, {
      title: 'Clear viewed maps?',
      message: 'They will need signal to load again. Your packs and areas stay.',
      confirmLabel: 'Clear',
      danger: true,
      onConfirm: () => session.tileCache.clearViewedTiles().finally(usage.retry),
    });

  return (
    <Screen title="Storage">
      <Figures
        figures={[
          sizeFigure('Viewed', usage.value?.viewed),
          sizeFigure('Packs', usage.value?.packs),
          sizeFigure('Free', usage.value?.free),
        ]}
      />
      {usage.error && (
        <Banner tone="error" text={usage.error} action={{ label: 'Retry', onPress: usage.retry }} />
      )}
      <Button
        icon="cloud-download"
        label="Download an area"
        onPress={() => navigation.navigate('Area')}
      />
      {packs.length > 0 ? (
        <Section title="Packs and areas">
          {packs.map((pack) => (
            <StoredPack key={pack.id} pack={pack} />
          ))}
        </Section>
      ) : (
        <EmptyState
          icon="cloud-download"
          title="No ride packs yet"
          detail="Download an area, or open a route and choose Download for offline."
        >
          <Button
            tone="plain"
            label="Go to Routes"
            onPress={() => navigation.popTo('Tabs', { screen: 'Routes' })}
          />
        </EmptyState>
      )}
      <Card>
        <ListRow
          icon="map"
          title="Viewed maps"
          detail={`Kept for use with no signal, up to ${formatBytes(CACHE_CAP_BYTES)}. The oldest go first.`}
        />
        <Button
          tone="secondary"
          icon="trash"
          label="Clear viewed maps"
          disabled={usage.value?.viewed === 0}
          onPress={askToClear}
        />
      </Card>
    </Screen>
  );
}
