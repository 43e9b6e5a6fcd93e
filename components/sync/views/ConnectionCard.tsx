import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/design/colors';
import { spacing } from '@/constants/design/tokens';
import { useAuthService } from '@/contexts/AuthContext';
import { useSessionServices } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { UploaderState } from '@/services/write-queue/uploader';

import { useDataAge } from '../data/useDataAge';

type SyncStatus = 'offline' | 'failing' | 'sending' | 'connected';

const appearances: Record<SyncStatus, { title: string; message: string; icon: LucideIcon; tone: Tone }> = {
  offline: {
    title: 'No connection',
    message:
      'Carry on with your tickets and the areas you have viewed. Your work is sent when signal returns.',
    icon: CloudOff,
    tone: 'warning',
  },
  failing: {
    title: 'Having trouble sending',
    message: 'Your work is safe on this device, and the app keeps trying.',
    icon: CloudAlert,
    tone: 'warning',
  },
  sending: {
    title: 'Sending',
    message: 'You can carry on working. Keep the app open until everything has been sent.',
    icon: CloudUpload,
    tone: 'primary',
  },
  connected: {
    title: 'Connected',
    message: 'Your tickets and the areas you view on the map are saved for working without signal.',
    icon: Wifi,
    tone: 'success',
  },
};

function getOnlineStatus({ hasFailed, isSendingWrites, photoProgress }: UploaderState): SyncStatus {
  if (hasFailed) {
    return 'failing';
  }
  return isSendingWrites || photoProgress ? 'sending' : 'connected';
}

export function ConnectionCard() {
  const { uploader, connection } = useSessionServices();
  const { showToast } = useToast();
  const onlineStatus = useStore(uploader.store, getOnlineStatus);
  const { title, message, icon, tone } = appearances[useIsOnline() ? onlineStatus : 'offline'];
  const dataAge = useDataAge();
  const sync = useMutation({
    mutationFn: useAuthService().syncNow,
    onSuccess() {
      if (!connection.store.getState().isOnline) {
        showToast({ tone: 'warning', message: 'Still no connection' });
      }
    },
  });

  return (
    <Card>
      <ListRow icon={icon} tone={tone} title={title} subtitle={dataAge && `Last updated ${dataAge}`} />
      <Text variant="caption" color="secondary">
        {message}
      </Text>
      <Button
        label="Sync now"
        variant="secondary"
        icon={RefreshCw}
        isLoading={sync.isPending}
        onPress={sync.mutate}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.xs } });
