import type { ReactElement } from 'react';
import { useFeature, useSession } from '../../hooks/useSession';
import { Card } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { SwitchRow } from '../kit/SwitchRow';

export function OfflineMapRows({ onNewArea }: { onNewArea?: () => void }): ReactElement | null {
  const { showCoverage } = useSession().packs;
  const hasPacks = useFeature('packs', ({ packs }) => packs.some(({ complete }) => complete));
  const shown = useFeature('packs', (state) => state.showsCoverage);
  if (!onNewArea && !hasPacks) return null;
  return (
    <Card gap="sm">
      {onNewArea && (
        <ListRow
          icon="cloud-download"
          title="Download an area"
          detail="Search, plan and ride with no signal"
          onPress={onNewArea}
        />
      )}
      {hasPacks && (
        <SwitchRow
          icon="scan"
          title="Show what is covered"
          detail="Outlined in lime"
          value={shown}
          onChange={showCoverage}
        />
      )}
    </Card>
  );
}
