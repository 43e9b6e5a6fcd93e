import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useArchiveDownload } from '@/components/offline-map/data/useArchiveDownload';
import { useIsOnline } from '@/hooks/useIsOnline';

import { MapNotice } from './MapNotice';

export function DownloadNotice() {
  const { download, retryDownload } = useArchiveDownload();
  // Offline there is nothing to do: the download starts again after a reconnect.
  if (!useIsOnline() || download.status === 'idle') {
    return null;
  }
  if (download.status === 'downloading') {
    return <MapNotice message={`Downloading the street map… ${Math.round(download.fraction * 100)}%`} />;
  }
  return (
    <MapNotice
      icon={CircleAlert}
      tone="warning"
      message="The new street map did not finish downloading."
      action={{ label: 'Try again', onPress: retryDownload }}
    />
  );
}
