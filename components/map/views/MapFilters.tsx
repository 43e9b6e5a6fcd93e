import ListFilter from 'lucide-react-native/icons/list-filter';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { spacing } from '@/constants/design/tokens';
import { assetStatusLabels } from '@/constants/labels';
import { useMapState } from '@/contexts/MapContext';
import { useLookups } from '@/hooks/useLookups';
import { toggleValue } from '@/lib/collections';
import { hasStatusFilter } from '@/lib/selection/assetFilter';

import { PANEL_WIDTH, useMapLayout } from '../data/useMapLayout';
import { LegendDialog } from './LegendDialog';

/** The status and type chips: beside the search field on a tablet and below it on a phone. */
export const MapFilters = memo(function MapFilters() {
  const assetTypes = useLookups().asset_types;
  const { isTablet, margins, panelTop } = useMapLayout();
  const filter = useMapState((state) => state.filter);
  const updateFilter = useMapState((state) => state.updateFilter);
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const statusNames = filter.statuses.map((status) => assetStatusLabels[status]).join(', ');
  const position = isTablet
    ? { top: margins.top + 2, left: margins.left + PANEL_WIDTH + spacing.lg }
    : { top: panelTop - spacing.sm, left: margins.left };

  return (
    <View style={[styles.container, position]}>
      <ChipRow>
        <Chip
          label={hasStatusFilter(filter) ? statusNames || 'No status' : 'Status'}
          icon={ListFilter}
          isHighlighted={hasStatusFilter(filter)}
          onPress={() => setIsLegendOpen(true)}
        />
        <Chip
          label="All types"
          isSelected={filter.typeIds.length === 0}
          onPress={() => updateFilter({ typeIds: [] })}
        />
        {assetTypes.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={filter.typeIds.includes(id)}
            onPress={() => updateFilter({ typeIds: toggleValue(filter.typeIds, id) })}
          />
        ))}
      </ChipRow>
      {isLegendOpen && <LegendDialog onClose={() => setIsLegendOpen(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({ container: { position: 'absolute', right: spacing.lg } });
