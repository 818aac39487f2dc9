import type { Dialogs } from '../../stores/dialogStore';
import type { ProfileState } from '../../stores/profileStore';
import { createSosPromptStore } from '../../stores/sosStore';
import { createAlerts } from '../alerts/alerts.service';
import type { Basics } from '../basics';
import { createCrew } from '../crew/crew.service';
import { createGaps } from '../crew/gaps.service';
import { createAnnouncements } from '../groups/announcements.service';
import { createCommunity } from '../groups/community.service';
import { createDayEntries } from '../groups/dayEntries.service';
import { createLivePositions } from '../groups/livePositions.service';
import { createQuickMessages } from '../groups/quickMessages.service';
import { createRiderCards } from '../groups/riderCards.service';
import { createScopeCalls } from '../groups/scopeCalls.service';
import { createScopes } from '../groups/scopes.service';
import { createSharedCollections } from '../groups/sharedCollections.service';
import { createSharedRoutes } from '../groups/sharedRoutes.service';
import { createFreeRide } from '../guidance/freeRide.service';
import { createGo } from '../guidance/go.service';
import { createGuidance } from '../guidance/guidance.service';
import { runHazardWatch } from '../guidance/hazardWatch.service';
import { createOnward } from '../guidance/onward.service';
import { createActiveRoute } from '../library/activeRoute.service';
import { createCollections } from '../library/collections.service';
import { createGpx } from '../library/gpx.service';
import { createImports } from '../library/imports.service';
import { createLandmarks } from '../library/landmarks.service';
import { createLandmarkSearch } from '../library/landmarkSearch.service';
import { createLibrary } from '../library/library.service';
import { runMapMatching } from '../library/mapMatching.service';
import { createMyPlaces } from '../library/myPlaces.service';
import { createRoutes } from '../library/routes.service';
import { createLink } from '../net/link.service';
import { createNet } from '../net/net.service';
import type { Server } from '../net/server.service';
import { createBlockFiles } from '../offline/blockFiles.service';
import { createDisk } from '../offline/disk.service';
import { createPackList } from '../offline/packList.service';
import { createPackPlaces } from '../offline/packPlaces.service';
import { createPackRoads } from '../offline/packRoads.service';
import { createPacks } from '../offline/packs.service';
import { createTileCache } from '../offline/tileCache.service';
import { createTileFiles } from '../offline/tileFiles.service';
import { createTileSignal } from '../offline/tileSignal.service';
import { createBaseMap } from '../places/map.service';
import { createPlaces } from '../places/places.service';
import { createDays } from '../planner/days.service';
import { createLoops } from '../planner/loops.service';
import { createPlanner } from '../planner/planner.service';
import { createPosition } from '../position/position.service';
import type { UnwrittenRows } from '../recording/journal.service';
import { createRecording } from '../recording/recording.service';
import { createRouting } from '../routing/routing.service';
import { createBackBy } from '../safety/backBy.service';
import { createOutsideHelp } from '../safety/outsideHelp.service';
import { createSafety } from '../safety/safety.service';
import { createRuntime } from '../runtime/runtime.service';
import { runOncomingWatch } from '../sharing/oncoming.service';
import { runReports } from '../sharing/reports.service';
import { createSharing } from '../sharing/sharing.service';
import { createRescue } from '../sos/rescue.service';
import { createSos } from '../sos/sos.service';
import { createAccount } from './account.service';
import { createProfile } from './profile.service';

/** What outlives a rider. */
interface SessionNeeds extends Pick<Basics, 'phone' | 'phoneStorage' | 'notices'> {
  server: Server;
  dialogs: Dialogs;
  unwrittenRows: UnwrittenRows;
}

export type Session = ReturnType<typeof createSession>;

/** Builds one rider's features. They open and tick in this order, and sign-out drops them all. */
export function createSession(app: SessionNeeds, kept: ProfileState) {
  const runtime = createRuntime(app.phone);
  const storage = app.phoneStorage.ofRider(kept.rider.id);
  const net = createNet({ server: app.server, runtime });
  const profile = createProfile({ runtime, net, storage }, kept);
  const { rider, updateProfile, onProfileChanged } = profile;
  const basics = { ...app, runtime, storage, net, rider };

  const link = createLink(basics);
  const position = createPosition({ ...basics, link });
  const alerts = createAlerts(basics);

  const map = createBaseMap(basics);
  const library = createLibrary(basics);
  const landmarks = createLandmarks({ ...basics, library });
  const routes = createRoutes({ ...basics, library, landmarks });
  const activeRoute = createActiveRoute({ ...basics, routes });
  const collections = createCollections({ ...basics, library, activeRoute });

  const scopes = createScopes({ ...basics, link, alerts });
  const sharedRoutes = createSharedRoutes({ ...basics, scopes, routes, map });
  const amongRiders = { ...basics, link, position, alerts, scopes };
  const live = createLivePositions(amongRiders);
  const dayEntries = createDayEntries(amongRiders);
  const quickMessages = createQuickMessages(amongRiders);

  const onDisk = { ...basics, map, disk: createDisk(basics), packList: createPackList(basics) };
  const offline = { ...onDisk, blockFiles: createBlockFiles(onDisk) };
  const packRoads = createPackRoads(offline);
  const packPlaces = createPackPlaces({ ...offline, packRoads });
  const tileFiles = createTileFiles(offline);
  const tileCache = createTileCache({ ...offline, tileFiles, position });
  const packParts = { ...offline, tileFiles, tileCache, library, routes };
  runMapMatching({ ...basics, library, routes, map, offline: packRoads });
  const routing = createRouting({ ...basics, offline: packRoads });
  const places = createPlaces({ ...basics, map, offline: packPlaces });

  const recording = createRecording({ ...basics, position, library, alerts });
  const planner = createPlanner({ ...basics, library, routing });
  const onRoute = { ...amongRiders, live, quickMessages, routes, landmarks, activeRoute };
  const guidance = createGuidance({ ...onRoute, places, routing, onProfileChanged });
  const sosPrompt = { store: createSosPromptStore() };
  const sos = createSos({ ...amongRiders, prompt: sosPrompt.store });
  const scopeCalls = createScopeCalls(amongRiders);
  const safety = createSafety({ ...amongRiders, scopeCalls });
  const sharing = createSharing({
    ...amongRiders,
    live,
    updateProfile,
    openCases: sos.openCases,
    isAwaited: () => !!safety.store.getState().backBy,
  });
  // After sharing, so that a switch that has run out is off before a position is sent.
  runReports({ ...amongRiders, sharing });
  runOncomingWatch({ ...onRoute, packRoads });
  const freeRide = createFreeRide({ ...onRoute, library, guidance, offline: packRoads });
  const isRidingFree = (): boolean => freeRide.store.getState().isOn;
  runHazardWatch({ ...onRoute, library, guidance, isRidingFree });
  const crew = createCrew({ ...onRoute, quickMessages, dayEntries });

  return {
    ...basics,
    account: createAccount({ ...packParts, profile, planner, recording }),
    activeRoute,
    alerts,
    announcements: createAnnouncements(amongRiders),
    backBy: createBackBy({ ...amongRiders, safety, sharing }),
    collections,
    community: createCommunity({ ...basics, position }),
    crew,
    dayEntries,
    gaps: createGaps({ ...onRoute, crew, guidance, sharing }),
    days: createDays({ ...onRoute, library, map, places, planner, offline: packPlaces }),
    freeRide,
    go: createGo({ ...onRoute, library, routing, guidance }),
    gpx: createGpx({ ...basics, library, landmarks }),
    guidance,
    imports: createImports({ ...basics, collections }),
    landmarks,
    landmarkSearch: createLandmarkSearch({ ...basics, library, routes }),
    library,
    live,
    loops: createLoops({ ...basics, library, routing, planner }),
    map,
    onward: createOnward({ ...onRoute, library, guidance, offline: packRoads }),
    myPlaces: createMyPlaces({ ...amongRiders, library }),
    outsideHelp: createOutsideHelp({ ...amongRiders, safety }),
    packs: createPacks({ ...packParts, ...sharedRoutes, scopeState: scopes.store.getState }),
    places,
    planner,
    position,
    profile,
    quickMessages,
    recording,
    rescue: createRescue({ ...basics, sos, guidance }),
    riderCards: createRiderCards(amongRiders),
    routes,
    routing,
    safety,
    scopeCalls,
    scopes,
    sharedCollections: createSharedCollections({
      ...onRoute,
      library,
      collections,
      scopeCalls,
      sharedRoutes,
    }),
    sharedRoutes,
    sharing,
    sos,
    sosPrompt,
    tileCache,
    tileFiles,
    tileSignal: createTileSignal({ ...basics, position }),
  };
}
