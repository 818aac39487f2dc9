import { useState, type ReactElement, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useFeature, useSession } from '../../hooks/useSession';
import type { Pack } from '../../stores/packStore';
import { AppText } from '../kit/AppText';
import { Banner } from '../kit/Banner';
import { Button } from '../kit/Button';
import { Card } from '../kit/Layout';
import { ListRow, type ListRowProps } from '../kit/ListRow';
import { ProgressBar } from '../kit/ProgressBar';
import { ask } from '../kit/prompts';
import { RoundButton } from '../kit/RoundButton';
import { FailureBanner } from '../kit/States';
import { PackSheet } from './PackSheet';
import { describeContents, usePackStatus } from './usePackStatus';

interface PackCardProps {
  pack: Pack;
  heading: Pick<ListRowProps, 'title' | 'icon' | 'leading'>;
  /** Badges, which need the card's whole width in large text. */
  children?: ReactNode;
}

function RemoveButton({ pack }: { pack: Pack }): ReactElement {
  const session = useSession();
  const { kind, name } = pack.subject;
  const { icon, label, ...question } = pack.complete
    ? ({
        icon: 'trash',
        label: 'Delete pack',
        title: 'Delete this pack?',
        confirmLabel: 'Delete',
      } as const)
    : ({
        icon: 'close',
        label: 'Cancel download',
        title: 'Stop this download?',
        confirmLabel: 'Stop',
      } as const);
  const askToRemove = (): Promise<boolean> =>
    ask(session, {
      ...question,
      message: `Where no other pack covers it, “${name}” will need signal for its map and detours.${kind === 'area' ? '' : ` The ${kind} itself is not changed.`}`,
      cancelLabel: 'Keep it',
      danger: true,
      onConfirm: () => session.packs.removePack(pack),
    });
  return <RoundButton small icon={icon} label={label} onPress={askToRemove} />;
}

function reasonToUpdate(pack: Pack, regionVersion = pack.regionVersion): string | undefined {
  if (!pack.routeChanged)
    return regionVersion === pack.regionVersion
      ? undefined
      : 'A newer map is out. This pack still works.';
  return pack.subject.kind === 'route'
    ? 'The route has changed. This pack still covers its old line.'
    : 'A route is new or has changed. This pack still covers the old lines.';
}

function ChangeOffer({ pack }: { pack: Pack }): ReactElement {
  const isGone = useSession().packs.isGone(pack.subject);
  const routeChanged = pack.routeChanged && !isGone;
  const reason = useFeature('map', ({ region }) =>
    reasonToUpdate({ ...pack, routeChanged }, region?.version),
  );
  const [choosing, setChoosing] = useState(false);
  const open = (): void => setChoosing(true);
  const close = (): void => setChoosing(false);
  return (
    <>
      {reason && <AppText color="secondary">{reason}</AppText>}
      {reason ? (
        <Button icon="refresh" label="Update pack" onPress={open} />
      ) : (
        <Button tone="secondary" icon="layers" label="Change layers" onPress={open} />
      )}
      {choosing && <PackSheet subject={pack.subject} held={pack} onClose={close} />}
    </>
  );
}

export function PackCard({ pack, heading, children }: PackCardProps): ReactElement {
  const { resumePacks, stopWaitingForWifi } = useSession().packs;
  const { fraction = 0, failure, remedy, waitsForWifi } = usePackStatus(pack);
  const goOn = useAction(() => stopWaitingForWifi(pack));
  return (
    <Card>
      <ListRow
        {...heading}
        detail={describeContents(pack)}
        trailing={<RemoveButton pack={pack} />}
      />
      {children}
      {pack.complete ? (
        <ChangeOffer pack={pack} />
      ) : (
        <ProgressBar label="Ride pack" fraction={fraction} />
      )}
      {failure && <FailureBanner error={failure} remedy={remedy} retry={resumePacks} />}
      {waitsForWifi && (
        <Button tone="secondary" icon="cellular" label="Use mobile data" onPress={goOn.run} />
      )}
      {goOn.error && <Banner tone="error" text={goOn.error} />}
    </Card>
  );
}
