import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { View } from 'react-native';

import { AssetRow } from '@/components/assets/views/AssetRow';
import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import type { FieldProps } from '@/components/ui/Field';
import { PickerField } from '@/components/ui/PickerField';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { formatDistance } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import type { Pillar } from '@/lib/forms/assetForm';
import { measureDistanceMetres } from '@/lib/geometry/mercator';
import type { Position } from '@/types/api';

import { usePillars } from '../data/usePillars';

interface CircuitFieldProps extends FieldProps {
  value: Pillar | null;
  onChange: (pillar: Pillar | null) => void;
  /** Pillars near this position are listed first. */
  origin?: Position;
  /** The asset being edited, which cannot supply itself. */
  excludedId?: string;
}

/** Picks the feeder pillar that supplies an asset. */
export function CircuitField({ value, onChange, origin, excludedId, ...fieldProps }: CircuitFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectPillar({ id, reference }: Pillar): void {
    setIsOpen(false);
    onChange({ id, reference });
  }

  return (
    <>
      <PickerField
        valueText={value?.reference}
        placeholder="Choose a feeder pillar"
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
        {...fieldProps}
      />
      {isOpen && (
        <Dialog title="Feeder pillar" onClose={() => setIsOpen(false)}>
          <PillarList origin={origin} excludedId={excludedId} onSelect={selectPillar} />
        </Dialog>
      )}
    </>
  );
}

interface PillarListProps extends Pick<CircuitFieldProps, 'origin' | 'excludedId'> {
  onSelect: (pillar: Pillar) => void;
}

function PillarList({ origin, excludedId, onSelect }: PillarListProps) {
  const [searchText, setSearchText] = useState('');
  const { pillars, isLoading, error } = usePillars(searchText, origin);
  const otherPillars = pillars.filter(({ id }) => id !== excludedId);

  return (
    <>
      <SearchField placeholder="Search feeder pillars" value={searchText} onChangeText={setSearchText} />
      {error && (
        <Banner tone="warning" icon={CloudOff} message="Showing only the pillars saved on this device." />
      )}
      <View>
        {otherPillars.map((pillar) => (
          <AssetRow
            key={pillar.id}
            asset={pillar}
            subtitle={joinDetails(pillar.street, pillar.location_description)}
            trailing={
              origin && (
                <Text variant="caption" color="secondary">
                  {formatDistance(measureDistanceMetres(origin, pillar))}
                </Text>
              )
            }
            onPress={() => onSelect(pillar)}
          />
        ))}
      </View>
      {otherPillars.length === 0 &&
        (isLoading ? (
          <Skeleton rowCount={3} />
        ) : (
          <EmptyState
            icon={Zap}
            title="No feeder pillars found"
            message={
              searchText
                ? 'Check the reference or street.'
                : 'Add an asset whose type is marked as a feeder pillar in Settings.'
            }
          />
        ))}
    </>
  );
}
