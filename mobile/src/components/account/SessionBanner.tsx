import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFeature } from '../../hooks/useSession';
import { Banner } from '../kit/Banner';

export function SessionBanner(): ReactElement | null {
  const navigation = useNavigation();
  const ended = useFeature('net', ({ expired, token }) => expired || !token);
  if (!ended) return null;
  return (
    <Banner
      tone="warning"
      text="Session ended. Sync, sharing and SOS are off."
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignInAgain') }}
    />
  );
}
