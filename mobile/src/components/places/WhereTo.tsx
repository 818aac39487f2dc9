import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LinePoint } from '@dustline/core/geo/point';
import type { PoiKind } from '@dustline/core/schemas/place';
import { sizes, space } from '../../config/theme';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { RoundButton } from '../kit/RoundButton';
import { Sheet } from '../kit/Sheet';
import { Touchable } from '../kit/Touchable';
import { SharingIndicator } from '../live/SharingIndicator';
import { TitleCapsule } from '../map/MapOverlay';
import { PoiSheet } from './PoiSheet';
import { SearchForm } from './SearchForm';
import { usePlaceSheet, type PlaceActions } from './usePlaceSheet';
import { WhereToStart } from './WhereToStart';

const TITLE = 'Where to?';

/** The home map's capsule. While the rider can be seen, it says so and keeps a button at its end. */
export function WhereTo({
  line,
  ...actions
}: PlaceActions & { line?: readonly LinePoint[] }): ReactElement {
  const { open, sheet } = usePlaceSheet(actions);
  const [kind, setKind] = useState<PoiKind>();
  const onPress = (): void => {
    setKind(undefined);
    open();
  };
  return (
    <>
      <TitleCapsule>
        <SharingIndicator
          look="title"
          trailing={<RoundButton small icon="search" label={TITLE} onPress={onPress} />}
          fallback={
            <Touchable label={TITLE} onPress={onPress} style={styles.prompt}>
              <Icon name="search" color="highlight" />
              <AppText variant="heading">{TITLE}</AppText>
            </Touchable>
          }
        />
      </TitleCapsule>
      {sheet && kind && <PoiSheet line={line} firstKind={kind} {...sheet} />}
      {sheet && !kind && (
        <Sheet title={TITLE} height="100%" onClose={sheet.close}>
          <SearchForm {...sheet} beforeTyping={<WhereToStart {...sheet} onKind={setKind} />} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.control,
  },
});
