import { useState } from 'react';

import { CableFaultsView } from '@/components/cable-faults/views/CableFaultsView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { joinDetails } from '@/lib/format/text';

import { useFaultCounts } from '../data/faultQueries';
import { FaultsView } from './FaultsView';

export function FaultsScreen() {
  const [segment, setSegment] = useState<'faults' | 'cableFaults'>('faults');
  const cableFaultCount = useFaultCounts()?.cable_fault_count ?? 0;
  const segmentControl = (
    <SegmentedControl
      label="Kind of fault"
      options={[
        { value: 'faults', label: 'All faults' },
        {
          value: 'cableFaults',
          label: joinDetails('Cable faults', cableFaultCount > 0 && String(cableFaultCount)),
        },
      ]}
      value={segment}
      onChange={setSegment}
    />
  );
  return segment === 'faults' ? (
    <FaultsView segmentControl={segmentControl} />
  ) : (
    <CableFaultsView segmentControl={segmentControl} />
  );
}
