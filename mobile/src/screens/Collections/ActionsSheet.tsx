import type { ReactElement } from 'react';
import { Column } from '../../components/kit/Layout';
import { ListRow, type ListRowProps } from '../../components/kit/ListRow';
import { Sheet } from '../../components/kit/Sheet';
import { useApp } from '../../hooks/useApp';

export interface SheetAction extends Pick<ListRowProps, 'icon' | 'title' | 'danger'> {
  act: () => unknown;
}

interface ActionsSheetProps {
  title: string;
  actions: (SheetAction | false)[];
  onClose: () => void;
}

export function ActionsSheet({ title, actions, onClose }: ActionsSheetProps): ReactElement {
  const { showFailure } = useApp().notices;
  const choose = async (act: SheetAction['act']): Promise<void> => {
    onClose();
    await act();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="sm">
        {actions
          .filter((action) => action !== false)
          .map(({ act, ...row }) => (
            <ListRow key={row.title} bare {...row} onPress={() => choose(act).catch(showFailure)} />
          ))}
      </Column>
    </Sheet>
  );
}
