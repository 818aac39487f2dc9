import type { ReactElement, ReactNode } from 'react';
import { useSession } from '../../hooks/useSession';
import type { Pack } from '../../stores/packStore';
import { FailureBanner } from '../kit/States';
import { Card } from '../kit/Layout';
import { ListRow, type ListRowProps } from '../kit/ListRow';
import { ProgressBar } from '../kit/ProgressBar';
import { ask } from '../kit/prompts';
import { RoundButton } from '../kit/RoundButton';
import { describeContents, usePackStatus } from './usePackStatus';

interface PackCardProps {
  pack: Pack;
  heading: Pick<ListRowProps, 'title' | 'icon' | 'leading' | 'children'>;
  children?: ReactNode;
}

function RemoveButton({ pack }: { pack: Pack }): ReactElement {
  const session = useSession();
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
      message: `“${pack.route.name}” will need signal for its map and detours. The route itself is not changed.`,
      cancelLabel: 'Keep it',
      danger: true,
      onConfirm: () => session.packs.removePack(pack),
    });
  return <RoundButton small icon={icon} label={label} onPress={askToRemove} />;
}

export function PackCard({ pack, heading, children }: PackCardProps): ReactElement {
  const { resumePacks } = useSession().packs;
  const { fraction = 0, failure, remedy } = usePackStatus(pack);
  return (
    <Card>
      <ListRow
        bare
        {...heading}
        detail={describeContents(pack)}
        trailing={<RemoveButton pack={pack} />}
      />
      {!pack.complete && <ProgressBar label="Ride pack" fraction={fraction} />}
      {failure && <FailureBanner error={failure} remedy={remedy} onRetry={resumePacks} />}
      {children}
    </Card>
  );
}
