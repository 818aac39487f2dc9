import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Chips } from '../../components/kit/Chips';
import { Column, Row } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { Sheet } from '../../components/kit/Sheet';
import { RoadChoices } from '../../components/route/RoadChoices';
import { useFeature, useUnits } from '../../hooks/useSession';
import type { LoopWishes } from '../../stores/loopStore';
import { PROFILE_CHOICES } from '../Planner/choices';
import { HEADINGS, MEASURES, STEPS, wishedLength } from './loopChoices';

interface LoopWishesSheetProps {
  /** A choice of where to start, if there is one. */
  children: ReactNode;
  onFind: (wishes: LoopWishes) => void;
  onClose: () => void;
}

export function LoopWishesSheet({ children, onFind, onClose }: LoopWishesSheetProps): ReactElement {
  const units = useUnits();
  const latest = useFeature('loops');
  const [wishes, setWishes] = useState(latest);
  const change = (changes: Partial<LoopWishes>): void => setWishes({ ...wishes, ...changes });
  const field = wishes.by === 'time' ? 'durationS' : 'distance';
  const stepButton = (icon: 'remove' | 'add', label: string, step?: number): ReactElement => (
    <RoundButton
      icon={icon}
      label={label}
      repeats
      disabled={!step}
      onPress={() => change({ [field]: step })}
    />
  );
  return (
    <Sheet title="Make a loop" onClose={onClose}>
      <Chips
        label="Measure by"
        options={MEASURES}
        value={wishes.by}
        onChange={(by) => change({ by })}
      />
      <Row>
        {stepButton(
          'remove',
          'Shorter',
          STEPS[field].findLast((step) => step < wishes[field]),
        )}
        <Column grow>
          <AppText role="status" variant="rideFigure" centred>
            {wishedLength(wishes, units)}
          </AppText>
        </Column>
        {stepButton(
          'add',
          'Longer',
          STEPS[field].find((step) => step > wishes[field]),
        )}
      </Row>
      <Chips
        label="Riding profile"
        options={PROFILE_CHOICES}
        value={wishes.profile}
        onChange={(profile) => change({ profile })}
      />
      <Chips
        label="Direction"
        options={HEADINGS}
        value={wishes.headingDeg ?? 'any'}
        onChange={(heading) => change({ headingDeg: heading === 'any' ? undefined : heading })}
      />
      <RoadChoices options={wishes} onChange={change} />
      {children}
      <Button icon="sync" label="Find loops" onPress={() => onFind(wishes)} />
    </Sheet>
  );
}
