import { useNavigation } from '@react-navigation/native';
import { useApp } from '../../../hooks/useApp';

/** Opens the cockpit once the guidance that it is handed has started. */
export function useCockpit(): (guidance: Promise<void>) => void {
  const { showFailure } = useApp().notices;
  const navigation = useNavigation();
  return (guidance) =>
    void guidance.then(
      () => navigation.navigate('Navigation', undefined, { pop: true }),
      showFailure,
    );
}
