import { useState, type ReactElement } from 'react';
import type { Bounds } from '@dustline/core/geo/bounds';
import { MAX_NAME_LENGTH } from '@dustline/core/schemas/route';
import { Field } from '../../components/kit/Field';
import { PackForm } from '../../components/offline/PackForm';
import { useSession } from '../../hooks/useSession';
import type { Pack, PackSubject } from '../../stores/packStore';

interface AreaFormProps {
  box: Bounds;
  /** What was typed before the sheet was closed to move the box. */
  typedName: string;
  onTyped: (name: string) => void;
  onStarted: () => void;
}

function unusedName(packs: Pack[], number = 1): string {
  const name = `Area ${number}`;
  return packs.some(({ subject }) => subject.name === name) ? unusedName(packs, number + 1) : name;
}

export function AreaForm({ box, typedName, onTyped, onStarted }: AreaFormProps): ReactElement {
  const { runtime, packs } = useSession();
  const [unnamed] = useState((): PackSubject => ({
    kind: 'area',
    id: runtime.newId(),
    name: unusedName(packs.store.getState().packs),
  }));
  const [name, setName] = useState(typedName);
  const subject = { ...unnamed, name: name.trim() || unnamed.name };
  return (
    <PackForm
      subject={subject}
      plan={{ subject, shape: { box, closeUp: false }, routes: [] }}
      onStarted={onStarted}
    >
      <Field
        inSheet
        label="Name"
        placeholder={unnamed.name}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={(text) => {
          setName(text);
          onTyped(text);
        }}
      />
    </PackForm>
  );
}
