import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText } from '../../components/kit/AppText';
import { Chips } from '../../components/kit/Chips';
import { Sheet } from '../../components/kit/Sheet';
import { Stepper } from '../../components/kit/Stepper';
import { RoadChoices } from '../../components/route/RoadChoices';
import { useFeature, useUnits } from '../../hooks/useSession';
import type { LoopWishes } from '../../stores/loopStore';
import type { RoutingState } from '../../stores/routingStore';
import { PROFILE_CHOICES } from '../Planner/choices';
import { HEADINGS, MEASURES, STEPS, wishedLength } from './loopChoices';

interface LoopWishesSheetProps {
  /** A choice of where to start, if there is one. */
  children: ReactNode;
  onFind: (wishes: LoopWishes & RoutingState) => void;
  onClose: () => void;
}

export function LoopWishesSheet({ children, onFind, onClose }: LoopWishesSheetProps): ReactElement {
  const units = useUnits();
  const latest = { ...useFeature('loops'), ...useFeature('routing') };
  const [wishes, setWishes] = useState(latest);
  const change = (changes: Partial<typeof latest>): void => setWishes({ ...wishes, ...changes });
  const field = wishes.by === 'time' ? 'durationS' : 'distance';
  const shorter = STEPS[field].findLast((step) => step < wishes[field]);
  const longer = STEPS[field].find((step) => step > wishes[field]);
  return (
    <Sheet
      title="Make a loop"
      action={{ label: 'Find loops', onPress: () => onFind(wishes) }}
      onClose={onClose}
    >
      <Chips
        label="Measure by"
        options={MEASURES}
        value={wishes.by}
        onChange={(by) => change({ by })}
      />
      <Stepper
        less={{ label: 'Shorter', disabled: !shorter, onPress: () => change({ [field]: shorter }) }}
        more={{ label: 'Longer', disabled: !longer, onPress: () => change({ [field]: longer }) }}
      >
        <AppText role="status" variant="figure" color="highlight" centred>
          {wishedLength(wishes, units)}
        </AppText>
      </Stepper>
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
    </Sheet>
  );
}
