import { OfflineMapSettings } from '@/components/offline-map/views/OfflineMapSettings';

import { SectionScreen, type SectionScreenProps } from './SectionScreen';

export function OfflineMapSection(props: SectionScreenProps) {
  return (
    <SectionScreen subtitle="The street map that every device keeps" {...props}>
      <OfflineMapSettings />
    </SectionScreen>
  );
}
