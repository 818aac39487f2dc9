import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSessionStore } from '../../stores/sessionStore';
import { Banner } from '../kit/Banner';

export function SessionBanner(): ReactElement | null {
  const navigation = useNavigation();
  const ended = useSessionStore(({ expired, token }) => expired || !token);
  if (!ended) return null;
  return (
    <Banner
      tone="warning"
      text="Session ended. Sync, sharing and SOS are off."
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignInAgain') }}
    />
  );
}
