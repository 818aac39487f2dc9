import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `onBack` is given. The last to take it over has it. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const wanted = onBack !== undefined && Platform.OS === 'android';
  const goBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!wanted) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [wanted]);
}
