import { useState, type ReactElement } from 'react';
import { needsLeg } from '@dustline/core/collection/join';
import { membersOf, withEnds } from '@dustline/core/collection/listing';
import { endToEnd, turnedRound } from '@dustline/core/collection/order';
import { distanceM } from '@dustline/core/geo/point';
import { MAX_NAME_LENGTH, routeNameSchema } from '@dustline/core/schemas/route';
import { shorten } from '@dustline/core/text/shorten';
import { formatDistance } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Chips } from '../../components/kit/Chips';
import { ListRow } from '../../components/kit/ListRow';
import { OrderedList } from '../../components/kit/OrderedList';
import { ask } from '../../components/kit/prompts';
import { Screen } from '../../components/kit/Screen';
import { routeLook } from '../../components/route/LineThumbnail';
import { useSession, useUnits } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';

const DIRECTIONS = [
  { value: 'forward', label: 'Forward' },
  { value: 'reverse', label: 'Reverse' },
] as const;

export function JoinRoutesScreen({
  route: { params },
  navigation,
}: ScreenProps<'JoinRoutes'>): ReactElement {
  const session = useSession();
  const units = useUnits();
  const [routes, setRoutes] = useState(() =>
    endToEnd(membersOf(params, session.library.store.getState().routes).map(withEnds)),
  );
  const join = (): Promise<boolean> =>
    ask(session, {
      title: 'Save the joined route',
      confirmLabel: 'Save',
      field: {
        label: 'Route name',
        schema: routeNameSchema,
        initial: shorten(routes.map(({ name }) => name).join(' + '), MAX_NAME_LENGTH),
      },
      async onConfirm(name) {
        const routeId = await session.days.savePart(await session.days.loadSource(routes), name);
        navigation.replace('RouteDetail', { routeId });
      },
    });
  const turn = (index: number, reversed: boolean): void =>
    setRoutes(
      routes.map((one, i) => (i === index && one.reversed !== reversed ? turnedRound(one) : one)),
    );
  return (
    <Screen
      title="Join routes"
      scrolls={false}
      footer={<Button icon="git-merge" label="Join" onPress={join} />}
    >
      <OrderedList
        items={routes}
        onChange={setRoutes}
        header={
          <AppText color="secondary">
            They become one new route, in this order. The originals stay as they are.
          </AppText>
        }
        renderItem={(route, index) => (
          <>
            <ListRow bare {...routeLook(route, units)} />
            <Chips
              label={`Direction of ${route.name}`}
              options={DIRECTIONS}
              value={route.reversed ? 'reverse' : 'forward'}
              onChange={(direction) => turn(index, direction === 'reverse')}
            />
          </>
        )}
        renderLink={(route, next) => {
          const lengthM = distanceM(route.end, next.start);
          return (
            <AppText variant="caption" color="highlight" centred>
              {needsLeg({ lengthM })
                ? `A Smart leg closes this gap of ${formatDistance(lengthM, units)}`
                : 'These meet'}
            </AppText>
          );
        }}
      />
    </Screen>
  );
}
