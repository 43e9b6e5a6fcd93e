import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';

import type { PredefinedReportKey, ReportOverview } from '@/types/api';

interface PredefinedReport {
  title: string;
  description: string;
  emptyMessage: string;
  icon: LucideIcon;
  /** What the report's records are called, in the singular. */
  recordName: string;
  countRecords: (overview: ReportOverview) => number;
}

export const predefinedReports: Record<PredefinedReportKey, PredefinedReport> = {
  faults_by_status: {
    title: 'Faults by status',
    description: 'Open, ticketed and fixed',
    emptyMessage: 'No faults were raised in this period.',
    icon: TriangleAlert,
    recordName: 'fault',
    countRecords: (overview) => overview.fault_count,
  },
  overdue_tickets: {
    title: 'Overdue tickets',
    description: 'Longest overdue first',
    emptyMessage: 'No ticket is past its due time.',
    icon: Clock,
    recordName: 'ticket',
    countRecords: (overview) => overview.overdue_ticket_count,
  },
  energy_by_type: {
    title: 'Energy by type',
    description: 'Consumption and cost',
    emptyMessage: 'There are no lights here. Only assets of a lighting type use energy.',
    icon: Zap,
    recordName: 'light',
    countRecords: (overview) => overview.light_count,
  },
  guarantee_claims: {
    title: 'Guarantee claims',
    description: 'To send to suppliers',
    emptyMessage: 'No claims match. A claim is flagged when a component fails under guarantee.',
    icon: ShieldCheck,
    recordName: 'claim',
    countRecords: (overview) => overview.claim_count,
  },
  inventory_by_type: {
    title: 'Inventory by type',
    description: 'Assets and their status',
    emptyMessage: 'Add or import assets to see them here.',
    icon: Layers,
    recordName: 'asset',
    countRecords: (overview) => overview.asset_count,
  },
};
