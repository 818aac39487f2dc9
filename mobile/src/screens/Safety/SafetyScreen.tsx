import type { ReactElement } from 'react';
import { AppText } from '../../components/kit/AppText';
import { Screen } from '../../components/kit/Screen';
import { OverdueBanners } from '../../components/safety/OverdueBanners';
import { SafetyCard } from '../../components/safety/SafetyCard';

export function SafetyScreen(): ReactElement {
  return (
    <Screen title="Safety">
      <OverdueBanners />
      <SafetyCard />
      <AppText color="quiet" centred>
        Dustline never contacts emergency services.
      </AppText>
    </Screen>
  );
}
