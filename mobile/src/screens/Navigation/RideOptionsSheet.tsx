import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { AppText, TightText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Column, Row } from '../../components/kit/Layout';
import { Sheet } from '../../components/kit/Sheet';
import { SharingIndicator } from '../../components/live/SharingIndicator';
import { useAction } from '../../hooks/useAction';
import { useFeature, useSession } from '../../hooks/useSession';
import { EndRideButton } from './EndRideButton';
import type { RemoteButton } from './remote';
import { useOffers } from './RideOffers';
import { useRideOptions, type RideOption } from './useRideOptions';

const STEPS: Partial<Record<RemoteButton, number>> = {
  up: -1,
  left: -1,
  in: -1,
  down: 1,
  right: 1,
  out: 1,
};

interface RideOptionsProps {
  /** Shows a wheel of three options in place of them all, since a remote cannot scroll. */
  byRemote: boolean;
  remote: Ref<(button: RemoteButton) => void>;
  onLayers: () => void;
  onClose: () => void;
}

export function RideOptionsSheet({
  byRemote,
  remote,
  onLayers,
  onClose,
}: RideOptionsProps): ReactElement {
  const { markSpot } = useSession().myPlaces;
  const rows = useRideOptions(onLayers);
  const wayProblem = useFeature('guidance', (state) => state.wayProblem);
  const [chosen, setChosen] = useState<string>();
  const choose = useAction(async ({ label, act, stays }: RideOption) => {
    setChosen(label);
    await act();
    if (!stays) onClose();
  });

  const listed = rows.flatMap(({ heading, options }) =>
    options.map((option) => ({
      ...option,
      label: heading ? `${heading} ${option.label}` : option.label,
    })),
  );
  const offers = useOffers().filter(({ label }) =>
    listed.every((option) => option.label !== label),
  );
  const mark: RideOption = { label: 'Mark this spot', icon: 'bookmark', act: markSpot };
  const wheel = [...offers, mark, ...listed.filter(({ needsTouch }) => !needsTouch)];
  // Kept by its label, so that an option which comes or goes does not move the choice.
  const [pointedAt, pointAt] = useState(wheel[0].label);
  const position = Math.max(
    0,
    wheel.findIndex(({ label }) => label === pointedAt),
  );
  const turned = (by: number): RideOption => wheel[(position + by + wheel.length) % wheel.length];
  useImperativeHandle(remote, () => (button: RemoteButton) => {
    if (button === 'select') void choose.run(turned(0));
    else pointAt(turned(STEPS[button] ?? 0).label);
  });

  const button = (option: RideOption, isPointedAt = false): ReactElement => (
    <Button
      key={option.label}
      grow
      tone={isPointedAt ? 'primary' : 'secondary'}
      label={option.label}
      icon={isPointedAt ? 'caret-forward' : option.icon}
      busy={choose.busy && chosen === option.label}
      onPress={() => choose.run(option)}
    />
  );
  const problem = choose.error ?? wayProblem;
  return (
    <Sheet title="Ride options" onClose={onClose}>
      <TightText>
        <Column gap="sm">
          {problem && <Banner tone="error" text={problem} />}
          {byRemote ? (
            [-1, 0, 1].map((by) => <Row key={by}>{button(turned(by), by === 0)}</Row>)
          ) : (
            <>
              {rows.map(({ heading, options }) => (
                <Column key={options[0].label} gap="sm">
                  {heading ? <AppText variant="row">{heading}</AppText> : null}
                  <Row gap="sm">{options.map((option) => button(option))}</Row>
                </Column>
              ))}
              <EndRideButton captioned />
              <SharingIndicator />
            </>
          )}
        </Column>
      </TightText>
    </Sheet>
  );
}
