import type { ReactElement } from 'react';
import { reorderStops } from '@dustline/core/planner/edits';
import type { Stop } from '@dustline/core/planner/plan';
import { textSchema } from '@dustline/core/schemas/common';
import { formatCoordinates } from '@dustline/core/text/coordinates';
import { Icon } from '../../components/kit/Icon';
import { ListRow } from '../../components/kit/ListRow';
import { OrderedList } from '../../components/kit/OrderedList';
import { ask } from '../../components/kit/prompts';
import { Screen } from '../../components/kit/Screen';
import { sizes } from '../../config/theme';
import { useFeature, useSession } from '../../hooks/useSession';
import { StartHereButton } from './StartHereButton';

const nameSchema = textSchema(0, 120);

const exactLegs = (stops: Stop[]): number => stops.filter(({ exact }) => exact).length;

export function WaypointsScreen(): ReactElement {
  const session = useSession();
  const { editStops } = session.planner;
  const stops = useFeature('planner', ({ plan }) => plan.stops);
  const items = stops.map((stop, index) => ({
    id: `${index} ${stop.lat} ${stop.lon}`,
    name: stop.name ?? `Waypoint ${index + 1}`,
    index,
  }));

  async function reorder(order: typeof items): Promise<void> {
    const moved = reorderStops(
      stops,
      order.map(({ index }) => index),
    );
    const isAgreed =
      exactLegs(moved) === exactLegs(stops) ||
      (await ask(session, {
        title: 'Replace part of the line?',
        message: 'The legs beside this waypoint were imported or recorded. They become Smart legs.',
        confirmLabel: 'Replace',
      }));
    if (isAgreed) editStops(() => moved);
  }
  const rename = (index: number): Promise<boolean> =>
    ask(session, {
      title: `Name waypoint ${index + 1}`,
      field: { label: 'Waypoint name', schema: nameSchema, initial: stops[index].name },
      confirmLabel: 'Rename',
      onConfirm: (name) =>
        editStops((all) =>
          all.map((stop, i) => (i === index ? { ...stop, name: name || undefined } : stop)),
        ),
    });

  return (
    <Screen title="Waypoints" scrolls={false}>
      <OrderedList
        items={items}
        onChange={reorder}
        header={<StartHereButton />}
        renderItem={({ name, index }) => (
          <ListRow
            bare
            title={name}
            detail={formatCoordinates(stops[index])}
            trailing={<Icon name="pencil" size={sizes.smallIcon} color="quiet" />}
            onPress={() => rename(index)}
          />
        )}
      />
    </Screen>
  );
}
