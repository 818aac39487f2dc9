import type { ReactElement } from 'react';
import { RoundButton } from '../kit/RoundButton';
import { Sheet } from '../kit/Sheet';
import { SearchForm } from './SearchForm';
import { usePlaceSheet, type PlaceActions } from './usePlaceSheet';

export function SearchButton({
  small,
  ...actions
}: PlaceActions & { small?: boolean }): ReactElement {
  const { open, sheet } = usePlaceSheet(actions);
  return (
    <>
      <RoundButton small={small} icon="search" label="Search" active={!!sheet} onPress={open} />
      {sheet && (
        <Sheet title="Search" height="100%" onClose={sheet.close}>
          <SearchForm {...sheet} />
        </Sheet>
      )}
    </>
  );
}
