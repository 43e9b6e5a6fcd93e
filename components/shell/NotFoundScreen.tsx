import { useRouter } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAuth } from '@/contexts/AuthContext';

import { FullScreenMessage } from './FullScreenMessage';

export function NotFoundScreen() {
  const router = useRouter();
  const isSignedIn = useAuth().status === 'signedIn';
  return (
    <FullScreenMessage>
      <EmptyState
        icon={MapPinOff}
        title="Page not found"
        message="This link does not lead anywhere in Lampwright."
      >
        <Button
          label={isSignedIn ? 'Go to the map' : 'Go to sign-in'}
          onPress={() => router.dismissTo(isSignedIn ? '/' : '/sign-in')}
        />
      </EmptyState>
    </FullScreenMessage>
  );
}
