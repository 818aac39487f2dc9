import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { toLinePoint } from '@dustline/core/geo/point';
import { mapLayerSchema } from '@dustline/core/schemas/region';
import type { Route } from '@dustline/core/schemas/route';
import type { IconName } from '../../components/kit/Icon';
import { useSosAudience } from '../../components/live/sos/useSosAudience';
import { LAYERS } from '../../components/map/LayerSheet';
import { useLoaded } from '../../hooks/useLoaded';
import { useNow } from '../../hooks/useNow';
import { useActiveRoute, useFollowedRoute, useRoutePack } from '../../hooks/useRoutes';
import { useFeature, useSession } from '../../hooks/useSession';
import type { LocationAccess } from '../../platform/location';
import type { Hindrances } from '../../platform/systemSettings';
import { coversLine, packsWith } from '../../services/offline/packList.service';

export interface ReadyCheck {
  icon: IconName;
  title: string;
  detail: string;
  /** Only a check that fails has one. */
  mend?: () => unknown;
}

type Finding = Pick<ReadyCheck, 'detail' | 'mend'>;

const LOCATION: Record<LocationAccess, string> = {
  precise: 'Precise location is on.',
  approximate: 'It is too rough to guide or record. Allow precise location.',
  askable: 'Allow it, or an SOS cannot say where you are.',
  blocked: 'Allow it in Settings, or an SOS cannot say where you are.',
  off: 'It is switched off on this phone. Switch it on.',
};

const NOTIFICATIONS: Record<Hindrances['notifications'], string> = {
  allowed: 'They are allowed, with sound.',
  quiet: 'An SOS or a reminder would be silent. Turn their sound on in Settings.',
  askable: 'Allow them, or you could miss an SOS with the screen off.',
  blocked: 'Allow them in Settings, or you could miss an SOS with the screen off.',
};

function usePhoneChecks(): ReadyCheck[] | undefined {
  const { phone, position } = useSession();
  const { read, open } = phone.systemSettings;
  const access = useFeature('position', (state) => state.access) ?? 'askable';
  // Read again and again, since the quick settings change these without the app leaving the front.
  const { value: found, error, retry } = useLoaded(String(useNow()), read);
  if (!found && !error) return undefined;

  const unknown = {
    detail: 'The phone does not say. Look in Settings.',
    mend: () => open('notifications'),
  };

  function notifications({ notifications: state }: Hindrances): Finding {
    const mend =
      state === 'askable' ? () => phone.signals.allowNotifications().then(retry) : unknown.mend;
    return { detail: NOTIFICATIONS[state], mend: state === 'allowed' ? undefined : mend };
  }

  function battery({ batterySaver, batteryOptimisation }: Hindrances): Finding {
    if (batterySaver) {
      const detail =
        'Power saving can stop the GPS with the screen off. Turn it off in Settings, under Battery.';
      return { detail, mend: () => open('batterySaver') };
    }
    if (!batteryOptimisation) return { detail: 'Power saving is off.' };
    const detail = 'The phone may stop Dustline in mid-ride. Turn off its battery optimisation.';
    return { detail, mend: () => open('batteryOptimisation') };
  }

  return [
    {
      icon: 'locate',
      title: 'Location',
      detail: LOCATION[access],
      mend: access === 'precise' ? undefined : position.askForLocation,
    },
    { icon: 'notifications', title: 'Notifications', ...(found ? notifications(found) : unknown) },
    { icon: 'battery-half', title: 'Battery saving', ...(found ? battery(found) : unknown) },
  ];
}

function usePackFinding(offerPack: (route: Route) => void): Finding {
  const { navigate } = useNavigation();
  const [followed, active] = [useFollowedRoute(), useActiveRoute()];
  const route = followed ?? active;
  const packs = useFeature('packs', (state) => state.packs);
  const pack = useRoutePack(route?.id ?? '');
  const layer = useFeature('map', (state) => state.layer);
  const { chooseLayer } = useSession().map;
  const fix = useFeature('position', (state) => (route ? undefined : state.fix));
  const stored = useMemo(() => {
    const line = route?.geometry ?? (fix && [toLinePoint(fix)]);
    return mapLayerSchema.options.filter(
      (each) => line && coversLine(packsWith(packs, each), line),
    );
  }, [packs, route, fix]);
  const openStorage = (): void => navigate('Storage');

  if (stored.length > 0 && !stored.includes(layer)) {
    const detail = `Your map is on ${LAYERS[layer].name}, which is not downloaded. Switch to ${LAYERS[stored[0]].name}.`;
    return { detail, mend: () => chooseLayer(stored[0]) };
  }
  if (route) {
    if (stored.length > 0) return { detail: `“${route.name}” can be ridden with no signal.` };
    if (!pack)
      return {
        detail: `No pack covers all of “${route.name}”. Download one.`,
        mend: () => offerPack(route),
      };
    const fault = pack.complete ? 'is out of date' : 'has not finished downloading';
    return { detail: `The pack for “${route.name}” ${fault}.`, mend: openStorage };
  }
  if (stored.length > 0) return { detail: 'A pack covers where you are. No route is on your map.' };
  if (packs.some(({ complete }) => !complete))
    return { detail: 'A pack has not finished downloading.', mend: openStorage };
  if (!fix && packs.length > 0)
    return {
      detail: 'There is no route or position to check your packs against.',
      mend: openStorage,
    };
  return {
    detail: 'No pack covers where you are. Download an area.',
    mend: () => navigate('Area'),
  };
}

function useSosFinding(): Finding {
  const { navigate } = useNavigation();
  const audience = useSosAudience();
  const expired = useFeature('net', (state) => state.expired);
  const loaded = [
    useFeature('scopes', (state) => state.loaded),
    useFeature('safety', (state) => state.loaded),
  ];
  if (expired)
    return { detail: 'Nobody, until you sign in again.', mend: () => navigate('SignInAgain') };
  if (audience) return { detail: `${audience}.` };
  return {
    detail: loaded.every(Boolean)
      ? 'Nobody. Ride with a group, or have a contact confirm their email.'
      : 'This shows once the server is in reach.',
    mend: () => navigate('Contacts'),
  };
}

/** What a ride depends on, once the phone has answered. */
export function useReadyChecks(offerPack: (route: Route) => void): ReadyCheck[] | undefined {
  const [ofPhone, pack, sos] = [usePhoneChecks(), usePackFinding(offerPack), useSosFinding()];
  return (
    ofPhone && [
      ...ofPhone,
      { icon: 'map', title: 'Offline map', ...pack },
      { icon: 'megaphone', title: 'Who gets your SOS', ...sos },
    ]
  );
}
