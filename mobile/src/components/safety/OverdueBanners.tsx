import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFeature } from '../../hooks/useSession';
import { Banner } from '../kit/Banner';

/** The riders who are overdue, in one group or event or else in all. */
export function OverdueBanners({ scopeId }: { scopeId?: string }): ReactElement[] {
  const { navigate } = useNavigation();
  return useFeature('safety', (state) => state.overdueRiders)
    .filter((rider) => !scopeId || rider.scopeId === scopeId)
    .map(({ userId, name }) => (
      <Banner
        key={userId}
        tone="warning"
        text={`${name} is overdue.`}
        action={{ label: 'Show', onPress: () => navigate('OverdueRider', { userId }) }}
      />
    ));
}
