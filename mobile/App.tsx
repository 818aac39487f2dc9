import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { use, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppProvider } from './src/components/AppProvider';
import { EarlierAccountOverlay } from './src/components/account/EarlierAccountOverlay';
import { CrashBoundary } from './src/components/CrashBoundary';
import { AppFrame } from './src/components/kit/AppFrame';
import { TightText } from './src/components/kit/AppText';
import { DialogHost } from './src/components/kit/Dialog';
import { DoubleTapGuard } from './src/components/kit/DoubleTapGuard';
import { NoticeHost } from './src/components/kit/NoticeHost';
import { GpxHolder, GpxOverlay } from './src/components/recording/GpxOverlay';
import { RidersOverlay, useJoinLinks } from './src/components/riders/RidersOverlay';
import { SafetyOverlay } from './src/components/safety/SafetyOverlay';
import { LiveOverlay } from './src/components/live/LiveOverlay';
import { SosOverlay } from './src/components/live/SosOverlay';
import { colors } from './src/config/theme';
import { useApp } from './src/hooks/useApp';
import { SessionContext } from './src/hooks/useSession';
import { RootStack } from './src/navigation/RootStack';
import { useStage } from './src/hooks/useStage';
import { useOverlayStore } from './src/hooks/useOverlays';
import type { App } from './src/services/session/app.service';

const FONTS = { Inter_500Medium, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font };
const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ink } };

export default function Dustline({ app }: { app: App }): ReactElement {
  return (
    <AppProvider app={app}>
      <Screens />
    </AppProvider>
  );
}

function Screens(): ReactElement | null {
  const app = useApp();
  const riderId = use(SessionContext)?.rider().id;
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const { hasStarted } = useStore(app.current);
  const locked = useOverlayStore((state) => state.locked);
  const behindDialog = useStore(app.dialogs.store).dialogs.length > 0 && !locked;
  const riding = useStage() === 'riding';
  useEffect(() => app.showScreens(), [app]);
  useJoinLinks();

  // The splash screen stays until something is drawn.
  if (!hasStarted || !(fontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <AppFrame>
        <SafeAreaProvider>
          <StatusBar style="light" />
          <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
            <View style={styles.root}>
              <CrashBoundary onError={app.phone.reportError}>
                <View style={styles.root} aria-hidden={behindDialog}>
                  {/* Measured apart, because the SOS strip can come between it and the home bar. */}
                  <SafeAreaProvider>
                    <BottomSheetModalProvider key={riderId}>
                      <RootStack />
                    </BottomSheetModalProvider>
                  </SafeAreaProvider>
                </View>
                {riding ? (
                  <>
                    <EarlierAccountOverlay />
                    <LiveOverlay />
                    <SafetyOverlay />
                    <GpxOverlay />
                    <RidersOverlay />
                  </>
                ) : (
                  <GpxHolder />
                )}
                {!locked && <DialogHost />}
                <NoticeHost />
              </CrashBoundary>
            </View>
            <TightText>{riding && <SosOverlay />}</TightText>
          </NavigationContainer>
          <DoubleTapGuard />
        </SafeAreaProvider>
      </AppFrame>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.ink, overflow: 'hidden' },
});
