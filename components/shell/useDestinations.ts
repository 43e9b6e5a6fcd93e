import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapIcon from 'lucide-react-native/icons/map';
import Menu from 'lucide-react-native/icons/menu';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useFaultCounts } from '@/components/faults/data/faultQueries';
import { useSession } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLayout } from '@/hooks/useLayout';
import { useQueueCounts } from '@/hooks/useWriteQueue';
import type { Permission } from '@/types/api';

export interface Destination {
  /** The route's file name in app/(app)/(tabs). */
  tabName: string;
  href: Href;
  label: string;
  icon: LucideIcon;
  permission?: Permission;
  /** On a phone it is reached from More. */
  isRailOnly?: boolean;
  badge?: Badge;
}

export interface Badge {
  count: number;
  tone: 'danger' | 'primary';
  /** Follows the count in the accessible label. */
  description: string;
}

function useSyncAppearance(): Pick<Destination, 'label' | 'icon' | 'badge'> {
  const isOnline = useIsOnline();
  const { pendingCount, rejectedCount } = useQueueCounts();
  if (rejectedCount > 0) {
    return {
      label: 'Not sent',
      icon: CloudAlert,
      badge: { count: rejectedCount, tone: 'danger', description: 'not accepted' },
    };
  }
  const badge: Badge = { count: pendingCount, tone: 'primary', description: 'waiting to sync' };
  if (!isOnline) {
    return { label: 'Offline', icon: CloudOff, badge };
  }
  return pendingCount > 0
    ? { label: 'Syncing', icon: CloudUpload, badge }
    : { label: 'Synced', icon: CloudCheck };
}

export function useDestinations(): Destination[] {
  const { permissions } = useSession();
  const { isTablet } = useLayout();
  const syncAppearance = useSyncAppearance();
  const faultBadge: Badge = {
    count: useFaultCounts()?.open_count ?? 0,
    tone: 'danger',
    description: 'waiting',
  };
  const destinations: Destination[] = [
    { tabName: 'index', href: '/', label: 'Map', icon: MapIcon },
    { tabName: 'faults', href: '/faults', label: 'Faults', icon: TriangleAlert, badge: faultBadge },
    {
      tabName: 'tickets',
      href: '/tickets',
      label: 'Tickets',
      icon: ClipboardList,
      permission: 'complete_work',
    },
    { tabName: 'reports', href: '/reports', label: 'Reports', icon: ChartColumn, permission: 'run_reports' },
    {
      tabName: 'claims',
      href: '/claims',
      label: 'Claims',
      icon: ShieldCheck,
      permission: 'read_claims',
      isRailOnly: true,
    },
    {
      tabName: 'settings',
      href: '/settings',
      label: 'Settings',
      icon: Settings,
      permission: 'manage_settings',
      isRailOnly: true,
    },
    {
      tabName: 'more',
      href: '/more',
      label: 'More',
      icon: Menu,
      badge: isTablet ? undefined : syncAppearance.badge,
    },
    { tabName: 'sync', href: '/sync', isRailOnly: true, ...syncAppearance },
  ];
  return destinations.filter(({ permission }) => !permission || permissions.includes(permission));
}
