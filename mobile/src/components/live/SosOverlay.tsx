import type { ReactElement } from 'react';
import { useShownCases } from '../../hooks/useScopes';
import { useFeature } from '../../hooks/useSession';
import { HoldCard } from './sos/HoldCard';
import { ReceivedSos } from './sos/ReceivedSos';
import { SentSos } from './sos/SentSos';
import { SosBriefing } from './sos/SosBriefing';
import { SosStrip } from './sos/SosStrip';
import { SosAboveDialogs } from './SosButton';

/** Above everything else in the app. Of several alerts, the newest has the screen. */
export function SosOverlay(): ReactElement {
  const cases = useShownCases();
  const briefing = useFeature('sosPrompt', (state) => state.briefing);
  const front = cases.filter(({ aside }) => !aside).at(-1);
  return (
    <>
      <SosAboveDialogs />
      {!front && cases.length > 0 && <SosStrip cases={cases} />}
      {!front && briefing && <SosBriefing />}
      {front?.mine && <SentSos key={front.id} sos={front} />}
      {front?.alert && !front.mine && (
        <ReceivedSos key={front.id} sos={front} alert={front.alert} />
      )}
      <HoldCard />
    </>
  );
}
