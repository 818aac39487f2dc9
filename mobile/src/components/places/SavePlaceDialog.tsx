import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { LANDMARK_KINDS, landmarkKind, type LandmarkKind } from '@dustline/core/landmarks/kinds';
import { MAX_NAME_LENGTH } from '@dustline/core/schemas/route';
import { savedPlaceSchema, type SavedPlace } from '@dustline/core/schemas/savedPlace';
import { shorten } from '@dustline/core/text/shorten';
import { useAction } from '../../hooks/useAction';
import { useSession, type Session } from '../../hooks/useSession';
import type { FoundPlace } from '../../stores/placeStore';
import { Banner } from '../kit/Banner';
import { Button } from '../kit/Button';
import { Chips } from '../kit/Chips';
import { Dialog } from '../kit/Dialog';
import { Field } from '../kit/Field';
import { Row } from '../kit/Layout';
import { PLACE_KINDS, titleOf } from './placeKinds';

const OFFERED: LandmarkKind[] = [
  'hazard',
  'camp',
  'lodging',
  'fuel',
  'food',
  'water',
  'view',
  'other',
];
const wordsSchema = savedPlaceSchema.pick({ name: true, note: true });

const isLandmarkKind = (kind: string): kind is LandmarkKind => kind in LANDMARK_KINDS;

interface SavePlaceProps {
  place: FoundPlace;
  saved?: SavedPlace;
}

function SavePlaceDialog({
  place,
  saved,
  close,
}: SavePlaceProps & { close: () => void }): ReactElement {
  const { library, myPlaces, notices } = useSession();
  const firstKind = saved ? landmarkKind(saved) : isLandmarkKind(place.kind) ? place.kind : 'other';
  const [kind, setKind] = useState(firstKind);
  const [name, setName] = useState(saved?.name ?? shorten(titleOf(place), MAX_NAME_LENGTH));
  const [note, setNote] = useState((place.kind !== 'rider' && (saved ?? place).note) || '');
  const [submitted, setSubmitted] = useState(false);
  const words = wordsSchema.safeParse({ name, note: note.trim() || undefined });
  const problems = submitted && words.error ? z.flattenError(words.error).fieldErrors : {};
  const save = useAction(async () => {
    setSubmitted(true);
    if (!words.data) return;
    const { symbol } = LANDMARK_KINDS[kind];
    await myPlaces.savePlace({ lat: place.lat, lon: place.lon, ...words.data, symbol }, saved);
    close();
  });
  const remove = useAction(async (gone: SavedPlace) => {
    const restore = await library.deleteRestorably(gone.id);
    notices.offerUndo(`Deleted “${gone.name}”`, () => restore().catch(notices.showFailure));
    close();
  });
  const error = save.error ?? remove.error;
  const kinds = [...new Set([...OFFERED, firstKind])].map((value) => ({
    value,
    ...PLACE_KINDS[value],
    ...(value === 'other' && { label: 'Other' }),
  }));
  return (
    <Dialog title={saved ? 'Edit place' : 'Save place'} busy={save.busy || remove.busy}>
      <Field
        label="Name"
        selectTextOnFocus
        value={name}
        onChangeText={setName}
        error={problems.name?.[0]}
      />
      <Chips label="Kind of place" options={kinds} value={kind} onChange={setKind} />
      <Field
        label={kind === 'hazard' ? 'Note, spoken as you come near' : 'Note (optional)'}
        value={note}
        onChangeText={setNote}
        error={problems.note?.[0]}
      />
      {error && <Banner tone="error" text={error} />}
      <Row gap="sm">
        <Button grow tone="secondary" label="Cancel" onPress={close} />
        <Button grow label="Save" busy={save.busy} onPress={save.run} />
      </Row>
      {saved && (
        <Button
          tone="plainDanger"
          label="Delete place"
          busy={remove.busy}
          onPress={() => remove.run(saved)}
        />
      )}
    </Dialog>
  );
}

export const askToSavePlace = ({ dialogs }: Session, props: SavePlaceProps): Promise<void> =>
  dialogs.showDialog<void>((close) => <SavePlaceDialog {...props} close={() => close()} />);
