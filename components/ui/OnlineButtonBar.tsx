import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from './Banner';
import { ButtonBar } from './ButtonBar';

/** A ButtonBar of actions that cannot be queued. Offline, it says so before the user fills anything in. */
export function OnlineButtonBar({ children }: { children: ReactNode }) {
  return useIsOnline() ? (
    <ButtonBar>{children}</ButtonBar>
  ) : (
    <Banner tone="neutral" icon={CloudOff} message="Changing this needs a connection." />
  );
}
