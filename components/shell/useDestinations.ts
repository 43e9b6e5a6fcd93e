import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapIcon from 'lucide-react-native/icons/map';
import Menu from 'lucide-react-native/icons/menu';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useSession } from '@/contexts/SessionContext';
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

export function useDestinations(): Destination[] {
  const { permissions } = useSession();
  const destinations: Destination[] = [
    { tabName: 'index', href: '/', label: 'Map', icon: MapIcon },
    { tabName: 'faults', href: '/faults', label: 'Faults', icon: TriangleAlert },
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
    { tabName: 'more', href: '/more', label: 'More', icon: Menu },
  ];
  return destinations.filter(({ permission }) => !permission || permissions.includes(permission));
}
