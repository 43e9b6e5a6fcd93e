import { useRouter } from 'expo-router';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import Layers from 'lucide-react-native/icons/layers';
import Share from 'lucide-react-native/icons/share';
import Zap from 'lucide-react-native/icons/zap';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { useAnnualEnergy } from '@/components/reports/data/useAnnualEnergy';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useSession } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatEnergy } from '@/lib/reports/energy';
import type { Permission } from '@/types/api';

import { useExportAssets } from '../data/useExportAssets';

/** Unticking several assets in a row asks the server for the energy once. */
const ENERGY_DELAY_MS = 400;

type SelectionAction = ListRowProps & { permission: Permission };

export function SelectionActions({ selectedIds }: { selectedIds: ReadonlySet<string> }) {
  const router = useRouter();
  const { permissions } = useSession();
  const isOnline = useIsOnline();
  const assetIds = useMemo(() => [...selectedIds], [selectedIds]);
  const [settledAssetIds] = useDebounce(assetIds, ENERGY_DELAY_MS);
  const energyKwh = useAnnualEnergy(settledAssetIds).data;
  const hasEnergy = energyKwh !== undefined && settledAssetIds === assetIds;
  const exportAssets = useExportAssets();

  const actions: SelectionAction[] = [
    {
      permission: 'run_reports',
      title: 'Energy report',
      subtitle: hasEnergy ? `${formatEnergy(energyKwh)} a year` : 'Use by type and wattage',
      icon: Zap,
      onPress: () => router.push('/report/energy'),
    },
    {
      permission: 'manage_tickets',
      title: 'Raise tickets',
      subtitle: 'One for each asset, or one grouped',
      icon: ClipboardPlus,
      onPress: () => router.push('/ticket/new'),
    },
    {
      permission: 'bulk_update_assets',
      title: 'Bulk update',
      subtitle: 'Preview first, undo for 24 hours',
      icon: Layers,
      onPress: () => router.push('/bulk-update?source=selection'),
    },
    {
      permission: 'read_assets',
      title: 'Export list',
      subtitle: exportAssets.isPending ? 'Preparing the file…' : 'CSV for a spreadsheet',
      icon: Share,
      onPress: exportAssets.isPending ? undefined : () => exportAssets.mutate(assetIds),
    },
  ];

  return (
    <Section title="Actions">
      {actions
        .filter(({ permission }) => permissions.includes(permission))
        .map(({ permission, subtitle, ...rowProps }) => (
          <ListRow
            key={permission}
            subtitle={isOnline ? subtitle : 'Needs a connection'}
            tone={isOnline ? 'primary' : 'neutral'}
            hasChevron
            hasDivider
            {...rowProps}
          />
        ))}
    </Section>
  );
}
