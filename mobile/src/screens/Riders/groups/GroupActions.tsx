import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { scopeNameSchema, type Group } from '@dustline/core/schemas/scope';
import { Card } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';
import { ask } from '../../../components/kit/prompts';
import { useRider, useSession, type Session } from '../../../hooks/useSession';
import { ReplaceCodeRow } from '../shared/ReplaceCodeRow';

const askToRename = (session: Session, { id, name }: Group): Promise<boolean> =>
  ask(session, {
    title: 'Rename group',
    confirmLabel: 'Save',
    field: { label: 'Group name', schema: scopeNameSchema, initial: name },
    onConfirm: (typed) => session.scopeCalls.renameGroup(id, typed),
  });

function askToLeave(
  session: Session,
  { id, name, members, ownerId }: Group,
  isOwner: boolean,
): Promise<boolean> {
  const heir = members.find(({ userId }) => userId !== ownerId);
  const parting =
    'You stop seeing each other, and your SOS no longer reaches them, even one that is open.';
  const handover = heir
    ? `${parting} ${heir.displayName} becomes its owner.`
    : 'You are its last member, so it is deleted.';
  return ask(session, {
    title: `Leave ${name}?`,
    message: isOwner ? handover : parting,
    confirmLabel: 'Leave',
    danger: true,
    onConfirm: () => session.scopeCalls.leaveScope(id),
  });
}

const askToDelete = (session: Session, { id, name }: Group): Promise<boolean> =>
  ask(session, {
    title: `Delete ${name}?`,
    message:
      'Its members stop seeing each other at once, and lose its shared routes. An open SOS stays with them until it is closed.',
    confirmLabel: 'Delete',
    danger: true,
    onConfirm: () => session.scopeCalls.deleteGroup(id),
  });

export function GroupActions({ group }: { group: Group }): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const isOwner = useRider().id === group.ownerId;
  const goBackIf = (gone: boolean): unknown => gone && navigation.goBack();
  return (
    <Card gap="sm">
      {isOwner && (
        <>
          <ListRow icon="create" title="Rename group" onPress={() => askToRename(session, group)} />
          <ReplaceCodeRow scope={group} />
        </>
      )}
      <ListRow
        danger
        icon="exit"
        title="Leave group"
        onPress={() => askToLeave(session, group, isOwner).then(goBackIf)}
      />
      {isOwner && (
        <ListRow
          danger
          icon="trash"
          title="Delete group"
          onPress={() => askToDelete(session, group).then(goBackIf)}
        />
      )}
    </Card>
  );
}
