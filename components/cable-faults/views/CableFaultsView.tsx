import { useRouter } from 'expo-router';
import Cable from 'lucide-react-native/icons/cable';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SplitView } from '@/components/ui/SplitView';
import { usePermission } from '@/contexts/SessionContext';
import { useLayout } from '@/hooks/useLayout';
import { useOpenItem } from '@/hooks/useOpenItem';

import { useCableFaultList } from '../data/cableFaultQueries';
import { CableFaultCard } from './CableFaultCard';
import { CableFaultDetailScreen } from './CableFaultDetailScreen';

export function CableFaultsView({ segmentControl }: { segmentControl: ReactNode }) {
  const router = useRouter();
  const { isTablet } = useLayout();
  const canManage = usePermission('manage_cable_faults');
  const [listName, setListName] = useState<'open' | 'closed'>('open');
  const cableFaultList = useCableFaultList(listName === 'closed' ? 'closed' : undefined);
  const [openId, setOpenId] = useOpenItem(cableFaultList.data?.[0]?.id, listName);

  return (
    <SplitView
      list={
        <Screen
          title="Faults"
          layout="fill"
          actions={
            canManage && (
              <Button
                label="New cable fault"
                variant="ghost"
                icon={Plus}
                onPress={() => router.push('/cable-fault/new')}
              />
            )
          }
          toolbar={
            <>
              {segmentControl}
              <ChipRow>
                <Chip label="Open" isSelected={listName === 'open'} onPress={() => setListName('open')} />
                <Chip
                  label="Closed"
                  isSelected={listName === 'closed'}
                  onPress={() => setListName('closed')}
                />
              </ChipRow>
            </>
          }
        >
          <PagedList
            query={cableFaultList}
            getKey={({ id }) => id}
            renderItem={(cableFault) => (
              <CableFaultCard
                cableFault={cableFault}
                isSelected={isTablet && cableFault.id === openId}
                onPress={() =>
                  isTablet ? setOpenId(cableFault.id) : router.push(`/cable-fault/${cableFault.id}`)
                }
              />
            )}
            emptyState={
              <EmptyState
                icon={Cable}
                title={`No ${listName} cable faults`}
                message="A cable fault tracks a run of lights that have lost their supply."
              />
            }
          />
        </Screen>
      }
      detail={
        openId ? (
          <CableFaultDetailScreen cableFaultId={openId} />
        ) : (
          <EmptyState
            icon={Cable}
            tone="neutral"
            title="No cable fault selected"
            message="Its assets, progress and tickets appear here."
          />
        )
      }
    />
  );
}
