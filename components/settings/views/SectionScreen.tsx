import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Banner } from '@/components/ui/Banner';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { useInvalidateTopics } from '@/hooks/useInvalidateTopics';
import { useIsOnline } from '@/hooks/useIsOnline';

/** A section fills the detail pane on a tablet, and has its own route with a back button on a phone. */
export type SectionScreenProps = Pick<ScreenProps, 'title' | 'hasBackButton'>;

export function SectionScreen(props: ScreenProps) {
  const invalidateTopics = useInvalidateTopics();
  const isOnline = useIsOnline();

  return (
    <Screen layout="form" background="surface" onRefresh={() => invalidateTopics('lookups')} {...props}>
      {!isOnline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message="You are offline. Changing settings needs a connection."
        />
      )}
      {props.children}
    </Screen>
  );
}
