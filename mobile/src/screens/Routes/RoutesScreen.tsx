import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { RoundButton } from '../../components/kit/RoundButton';
import { pageContent, Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/States';
import { ImportButton } from '../../components/recording/ImportButton';
import { openForPlanning } from '../../components/route/draftQuestions';
import { useFeature, useSession } from '../../hooks/useSession';
import { hasUnsavedWork } from '../../stores/plannerStore';
import { RouteRow } from './RouteRow';

// Each row has gestures and a drawing, and the usual 21 screens of them take seconds to build.
const SCREENS_OF_ROWS = 5;

export function RoutesScreen(): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const routes = useFeature('library', (state) => state.routes);
  const hasDraft = useFeature('planner', hasUnsavedWork);
  const resume = (): void => navigation.navigate('Planner');
  const plan = async (): Promise<unknown> => (await openForPlanning(session)) && resume();
  return (
    <Screen
      kind="tab"
      title="Routes"
      scrolls={false}
      actions={
        routes.length > 0 && (
          <>
            <ImportButton />
            <RoundButton small active icon="add" label="Plan a route" onPress={plan} />
          </>
        )
      }
    >
      <FlatList
        data={routes}
        windowSize={SCREENS_OF_ROWS}
        renderItem={({ item }) => <RouteRow route={item} />}
        contentContainerStyle={pageContent}
        ListHeaderComponent={
          hasDraft ? (
            <Banner
              text="You have an unsaved route."
              action={{ label: 'Continue', onPress: resume }}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="trail-sign"
            title="No routes yet – plan or import one"
            detail="Routes stay on this phone, so they open with no signal."
          >
            <Button icon="add" label="Plan a route" onPress={plan} />
            <ImportButton wide />
          </EmptyState>
        }
      />
    </Screen>
  );
}
