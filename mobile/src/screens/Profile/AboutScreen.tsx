import type { ReactElement } from 'react';
import { SafetyPoints } from '../../components/account/SafetyPoints';
import { AppText } from '../../components/kit/AppText';
import { Card } from '../../components/kit/Layout';
import { ListRow, type ListRowProps } from '../../components/kit/ListRow';
import { Screen, Section } from '../../components/kit/Screen';
import { Wordmark } from '../../components/kit/Wordmark';
import { typography } from '../../config/theme';
import { useFeature } from '../../hooks/useSession';

const SHARING: ListRowProps[] = [
  {
    icon: 'lock-closed',
    title: 'Only you',
    detail:
      'Your settings, trips and routes, and your email unless you add a contact. The server stores them for your other phones. Others see a route only if you choose to show it.',
  },
  {
    icon: 'people',
    title: 'Your groups and live events',
    detail:
      'Your name and vehicle, your position and battery level while the sharing indicator shows, and any SOS that you send. The server keeps only your latest position.',
  },
  {
    icon: 'heart',
    title: 'Those who look out for you',
    detail:
      'Whoever has your watch link sees your name, vehicle, shared position, battery, “Back by” time and any SOS. Emergency contacts see your name and email, and the rest only during an SOS or while you are overdue.',
  },
  {
    icon: 'radio',
    title: 'Riders nearby',
    detail:
      'Nothing, unless you choose to be visible. Then they see your name, vehicle, rough distance and when you were last seen. An oncoming warning also tells them that a rider is just ahead.',
  },
  {
    icon: 'bug',
    title: 'Crash reports',
    detail: 'Faults may be sent to Firebase Crashlytics, without your position or email.',
  },
];

const Facts = ({ rows }: { rows: ListRowProps[] }): ReactElement => (
  <Card gap="lg">
    {rows.map((row) => (row.detail ? <ListRow key={row.title} {...row} /> : null))}
  </Card>
);

export function AboutScreen(): ReactElement {
  const region = useFeature('map', (state) => state.region);
  return (
    <Screen title="About">
      <Wordmark size={typography.title.fontSize} />
      <SafetyPoints />
      <Section title="What is shared with whom">
        <Facts rows={SHARING} />
      </Section>
      <Section title="Data credits">
        {region ? (
          <Facts
            rows={[
              { icon: 'map', title: region.name, detail: region.credits.map },
              { icon: 'analytics', title: 'Elevation', detail: region.credits.elevation },
              { icon: 'earth', title: 'Imagery', detail: region.credits.imagery },
            ]}
          />
        ) : (
          <AppText color="secondary">The credits come with the map, once you are online.</AppText>
        )}
      </Section>
    </Screen>
  );
}
