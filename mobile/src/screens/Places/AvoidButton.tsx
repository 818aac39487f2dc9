import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/kit/AppText';
import { ToggleChips } from '../../components/kit/Chips';
import { RoundButton } from '../../components/kit/RoundButton';
import { Sheet } from '../../components/kit/Sheet';
import { AVOID_CHOICES } from '../../components/route/RoadChoices';
import { useFeature, useSession } from '../../hooks/useSession';

const TITLE = 'Roads to avoid';

export function AvoidButton(): ReactElement {
  const { store } = useSession().routing;
  const avoid = useFeature('routing', (state) => state.avoid);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RoundButton
        icon="options"
        label={TITLE}
        active={avoid.length > 0}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setOpen(false)}>
          <ToggleChips
            label="Roads"
            options={AVOID_CHOICES}
            values={avoid}
            onChange={(chosen) => store.setState({ avoid: chosen })}
          />
          <AppText variant="caption">
            Go takes one only where nothing else leads there, and a loop never does. A planned route
            keeps its own choices.
          </AppText>
        </Sheet>
      )}
    </>
  );
}
