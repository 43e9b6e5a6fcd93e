import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';

/** For outdated details. Online it shows nothing, because they are about to be replaced. */
export function OutdatedNotice() {
  return (
    !useIsOnline() && (
      <Banner
        tone="warning"
        icon={CloudOff}
        message="This asset has changed. Its latest details and history need a connection."
      />
    )
  );
}
