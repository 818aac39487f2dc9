import { useState, type ReactElement } from 'react';
import type { Bounds } from '@dustline/core/geo/bounds';
import { MAX_NAME_LENGTH } from '@dustline/core/schemas/route';
import { Field } from '../../components/kit/Field';
import { PackSheet } from '../../components/offline/PackSheet';
import { useSession } from '../../hooks/useSession';
import type { Pack, PackSubject } from '../../stores/packStore';

interface NameProps {
  /** It outlasts the sheet, which may be closed to move the box. */
  name: string;
  onTyped: (name: string) => void;
}

interface AreaSheetProps extends NameProps {
  box: Bounds;
  onClose: () => void;
  onStarted: () => void;
}

function unusedName(packs: Pack[], number = 1): string {
  const name = `Area ${number}`;
  return packs.some(({ subject }) => subject.name === name) ? unusedName(packs, number + 1) : name;
}

function NameField({
  name,
  onTyped,
  placeholder,
}: NameProps & { placeholder: string }): ReactElement {
  const [text, setText] = useState(name);
  return (
    <Field
      inSheet
      label="Name"
      placeholder={placeholder}
      maxLength={MAX_NAME_LENGTH}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        onTyped(typed);
      }}
    />
  );
}

export function AreaSheet({ box, name, onTyped, ...sheet }: AreaSheetProps): ReactElement {
  const { runtime, packs } = useSession();
  const [unnamed] = useState((): PackSubject => ({
    kind: 'area',
    id: runtime.newId(),
    name: unusedName(packs.store.getState().packs),
  }));
  const subject = { ...unnamed, name: name.trim() || unnamed.name };
  return (
    <PackSheet
      {...sheet}
      subject={subject}
      plan={{ subject, shape: { box, closeUp: false }, routes: [] }}
    >
      <NameField name={name} placeholder={unnamed.name} onTyped={onTyped} />
    </PackSheet>
  );
}
