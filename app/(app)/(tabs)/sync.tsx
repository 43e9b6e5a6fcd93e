import { SyncScreen } from '@/components/sync/views/SyncScreen';

export default function SyncRoute() {
  return <SyncScreen />;
}
