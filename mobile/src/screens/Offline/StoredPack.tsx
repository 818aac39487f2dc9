import { useMemo, type ReactElement } from 'react';
import { decodeLine } from '@dustline/core/geo/polyline';
import { thumbnailOf } from '@dustline/core/library/summary';
import { Badge } from '../../components/kit/Badge';
import { Row } from '../../components/kit/Layout';
import { PackBadge } from '../../components/offline/PackBadge';
import { PackCard } from '../../components/offline/PackCard';
import { LineThumbnail } from '../../components/route/LineThumbnail';
import { useFeature, useSession } from '../../hooks/useSession';
import type { Pack } from '../../stores/packStore';

const ICONS = { route: 'git-commit', collection: 'albums', event: 'flag', area: 'scan' } as const;

export function StoredPack({ pack }: { pack: Pack }): ReactElement {
  const { subject, shape } = pack;
  const { packs } = useSession();
  const thumbnail = useMemo(
    () => 'polylines' in shape && thumbnailOf(decodeLine(shape.polylines[0])),
    [shape],
  );
  const check = (): boolean => packs.isGone(subject);
  const isGone = [useFeature('library', check), useFeature('scopes', check)].every(Boolean);
  const picture =
    thumbnail && subject.color
      ? { leading: <LineThumbnail polyline={thumbnail} color={subject.color} /> }
      : { icon: ICONS[subject.kind] };
  return (
    <PackCard pack={pack} heading={{ title: subject.name, ...picture }}>
      <Row wrap gap="sm">
        <PackBadge pack={pack} />
        {isGone && <Badge icon="unlink" label={`Its ${subject.kind} is gone`} />}
      </Row>
    </PackCard>
  );
}
