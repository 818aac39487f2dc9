import { useState, type ReactElement } from 'react';
import { useFeature } from '../../hooks/useSession';
import type { Pack, PackSubject } from '../../stores/packStore';
import { ListRow } from '../kit/ListRow';
import { PackCard } from './PackCard';
import { PackSheet } from './PackSheet';
import { usePackStatus } from './usePackStatus';

const OFFER = {
  icon: 'cloud-download',
  title: 'Download for offline',
  detail: 'Map, search and detours with no signal',
} as const;
const COVERED = {
  icon: 'checkmark-circle',
  title: 'Covered offline',
  detail: 'It lies inside your other packs',
} as const;

function HeldPack({ pack }: { pack: Pack }): ReactElement {
  const { label, icon } = usePackStatus(pack);
  return <PackCard pack={pack} heading={{ title: label, icon }} />;
}

/** Offers one pack for a route, a collection or all the routes of an event, and shows how it stands. */
export function PackOffer({
  subject,
  isCovered,
}: {
  subject: PackSubject;
  isCovered?: boolean;
}): ReactElement {
  const pack = useFeature('packs', ({ packs }) =>
    packs.find((each) => each.subject.id === subject.id),
  );
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);
  return (
    <>
      {pack ? (
        <HeldPack pack={pack} />
      ) : (
        <ListRow {...(isCovered ? COVERED : OFFER)} onPress={() => setChoosing(true)} />
      )}
      {choosing && <PackSheet subject={subject} onClose={close} />}
    </>
  );
}
