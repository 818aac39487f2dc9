import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlacedRider } from '@dustline/core/live/roster';
import type { Scope } from '@dustline/core/schemas/scope';
import { AppText } from '../../components/kit/AppText';
import { Avatar } from '../../components/kit/Avatar';
import { Icon } from '../../components/kit/Icon';
import { Column } from '../../components/kit/Layout';
import { Sheet } from '../../components/kit/Sheet';
import { Touchable } from '../../components/kit/Touchable';
import { MemberRow } from '../../components/live/MemberRow';
import { SharingSwitch } from '../../components/live/SharingSwitch';
import { SosReachNotice } from '../../components/live/SosReachNotice';
import { useRoster } from '../../components/live/useRoster';
import { sizes, space, surfaces } from '../../config/theme';
import { useNow } from '../../hooks/useNow';
import { useFeature } from '../../hooks/useSession';

interface RiderFinderProps {
  scope: Scope;
  onFind: (userId: string) => void;
}

const AVATARS_SHOWN = 2;

// Positions come every second, and only the rows of those who moved need drawing again.
const PlacedRow = memo(function PlacedRow({
  onFind,
  ...row
}: PlacedRider & Pick<RiderFinderProps, 'onFind'> & { now: number }) {
  return <MemberRow bare {...row} onPress={() => onFind(row.member.userId)} />;
});

/** Counts who is live, and opens the list from which the map is sent to a rider. */
export function RiderFinder({ scope, onFind }: RiderFinderProps): ReactElement {
  const [open, setOpen] = useState(false);
  const now = useNow();
  const { live, silent, unseen } = useRoster(scope, now);
  // With no link every rider turns silent, which says nothing about them.
  const linked = useFeature('net', (state) => state.linked);
  const count = linked ? `${live.length} of ${scope.members.length} live` : 'Not connected';
  const warning = linked ? silent.length > 0 && `${silent.length} silent` : 'Riders as last heard';
  const detail = warning || 'Find a rider';
  const find = useCallback(
    (userId: string) => {
      setOpen(false);
      onFind(userId);
    },
    [onFind],
  );
  return (
    <>
      <Touchable label={`${count}, ${detail}`} onPress={() => setOpen(true)} style={styles.bar}>
        {linked && (
          <View style={styles.avatars}>
            {scope.members.slice(0, AVATARS_SHOWN).map(({ userId, displayName }) => (
              <View key={userId} style={styles.avatar}>
                <Avatar name={displayName} />
              </View>
            ))}
          </View>
        )}
        <Column grow gap="hair">
          <AppText variant="row">{count}</AppText>
          <AppText variant="ride" color={warning ? 'warning' : 'secondary'}>
            {detail}
          </AppText>
        </Column>
        <Icon name="chevron-up" color="quiet" />
      </Touchable>
      {open && (
        <Sheet
          title="Riders"
          count={scope.members.length}
          height="70%"
          onClose={() => setOpen(false)}
        >
          <SharingSwitch scope={scope} />
          <SosReachNotice scope={scope} />
          {[...silent, ...live].map((rider) => (
            <PlacedRow key={rider.member.userId} {...rider} now={now} onFind={find} />
          ))}
          {unseen.map((member) => (
            <MemberRow key={member.userId} member={member} now={now} bare />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...surfaces.floating,
    flex: 1,
    minHeight: sizes.control + space.sm,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  avatars: { flexDirection: 'row', paddingLeft: space.sm },
  avatar: { marginLeft: -space.sm },
});
