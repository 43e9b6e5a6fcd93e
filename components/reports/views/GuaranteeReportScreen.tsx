import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { FilterChip } from '@/components/ui/FilterChip';
import type { ReportFilter } from '@/types/api';

import type { DocumentOptions } from '../data/loadReportDocument';
import { useClaimSuppliers } from '../data/useClaimSuppliers';
import { usePeriod } from '../data/usePeriod';
import { ReportChips } from './PeriodControls';
import { predefinedReports } from './predefinedReports';
import { ReportScreen } from './ReportScreen';

export function GuaranteeReportScreen() {
  const period = usePeriod();
  const suppliers = useClaimSuppliers();
  const [supplier, setSupplier] = useState<string>();
  const [isOutstandingOnly, setIsOutstandingOnly] = useState(false);

  const filters: ReportFilter[] = [];
  if (supplier) {
    filters.push({ field: 'supplier', operator: 'equals', value: supplier });
  }
  if (isOutstandingOnly) {
    filters.push({ field: 'status', operator: 'any_of', values: ['flagged', 'accepted'] });
  }
  // Rejected and recovered claims do not belong in a claim to the supplier.
  const claimOptions = supplier && isOutstandingOnly ? buildClaimOptions(supplier) : undefined;

  function selectSupplier(selectedSupplier: string | undefined): void {
    setSupplier(selectedSupplier);
    setIsOutstandingOnly(selectedSupplier !== undefined);
  }

  return (
    <ReportScreen
      {...predefinedReports.guarantee_claims}
      description="Choose a supplier to export a claim that is ready to send"
      request={{ predefined_key: 'guarantee_claims', layout: 'records', filters, ...period.range }}
      documentOptions={claimOptions}
      controls={
        <>
          <ReportChips period={period}>
            <FilterChip
              label="Supplier"
              allLabel="All suppliers"
              options={suppliers.map((name) => ({ value: name, label: name }))}
              value={supplier}
              onChange={selectSupplier}
            />
            <Chip
              label="Outstanding"
              isSelected={isOutstandingOnly}
              onPress={() => setIsOutstandingOnly(!isOutstandingOnly)}
            />
          </ReportChips>
          {claimOptions && <Banner message={`The PDF is worded as a claim to ${supplier}.`} />}
        </>
      }
    />
  );
}

function buildClaimOptions(supplier: string): DocumentOptions {
  return {
    title: `Guarantee claim to ${supplier}`,
    introduction:
      `The components below, supplied by ${supplier}, were under guarantee when the faults shown were reported. ` +
      'Please repair, replace or credit them under its terms, and quote the fault number in your reply.',
    omittedKeys: ['supplier', 'status', 'amount', 'outstanding_count', 'recovered_amount'],
    hasCharts: false,
  };
}
