import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';

interface RequireConnectionProps {
  /** The title of the guarded screen. */
  title: string;
  hasBackButton?: boolean;
  children: ReactNode;
}

/** Withholds a screen until the device is online. Once shown it stays, so losing signal loses no input. */
export function RequireConnection({ title, hasBackButton = true, children }: RequireConnectionProps) {
  const isOnline = useIsOnline();
  const [hasBeenOnline, setHasBeenOnline] = useState(isOnline);
  if (isOnline && !hasBeenOnline) {
    setHasBeenOnline(true);
  }

  if (hasBeenOnline) {
    return children;
  }
  return (
    <Screen title={title} hasBackButton={hasBackButton}>
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title="This needs a connection"
        message="It will open as soon as you are back online."
      />
    </Screen>
  );
}
