import type { ReactNode } from 'react';

import { MapProvider } from '@/contexts/MapContext';
import { OfflineMapProvider } from '@/contexts/OfflineMapContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { ToastProvider } from '@/contexts/ToastContext';

import { SessionFallback } from './SessionFallback';

/** State that belongs to one signed-in user and is discarded when they sign out. */
export function SignedInProviders({ children }: { children: ReactNode }) {
  return (
    <ToastProvider>
      <SessionProvider renderFallback={(fallbackProps) => <SessionFallback {...fallbackProps} />}>
        <OfflineMapProvider>
          <MapProvider>{children}</MapProvider>
        </OfflineMapProvider>
      </SessionProvider>
    </ToastProvider>
  );
}
