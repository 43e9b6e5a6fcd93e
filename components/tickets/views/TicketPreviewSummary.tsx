import Cable from 'lucide-react-native/icons/cable';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import { PriorityPill, priorityTones } from '@/components/faults/views/PriorityPill';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useDateFormat } from '@/hooks/useDateFormat';
import { formatCount } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import { lowercaseDayName } from '@/lib/tickets/ticketText';
import type { TicketPreview } from '@/types/api';

export function TicketPreviewSummary({ preview }: { preview: TicketPreview }) {
  const cableFaultAssets = formatCount(preview.cable_fault_asset_count, 'asset is', 'assets are');
  return (
    <>
      {preview.cable_fault_asset_count > 0 && (
        <Banner
          tone="warning"
          icon={Cable}
          message={`${cableFaultAssets} part of a cable fault. To restore the supply, raise a ticket from the cable fault.`}
        />
      )}
      <PlannedTickets preview={preview} />
    </>
  );
}

function PlannedTickets({ preview }: { preview: TicketPreview }) {
  const { formatDateTime } = useDateFormat();
  const { ticket_count, asset_count, skipped_count, groups } = preview;
  const skippedAssets = formatCount(skipped_count, 'asset is', 'assets are');

  if (ticket_count === 0) {
    const message =
      skipped_count > 0
        ? `${skippedAssets} already on an open ticket, with no new fault.`
        : 'None of these assets has a fault that a ticket can take.';
    return <Banner tone="warning" title="Nothing to raise" message={message} />;
  }
  return (
    <>
      <Card>
        <Section title={joinDetails('Preview', formatCount(asset_count, 'asset'))}>
          {groups.map((group) => (
            <ListRow
              key={group.priority}
              icon={ClipboardList}
              tone={priorityTones[group.priority]}
              title={formatCount(group.ticket_count, 'ticket')}
              subtitle={`Due ${lowercaseDayName(formatDateTime(group.due_at))}`}
              trailing={<PriorityPill priority={group.priority} />}
            />
          ))}
        </Section>
      </Card>
      {skipped_count > 0 && (
        <Banner message={`${skippedAssets} already on an open ticket and will be skipped.`} />
      )}
    </>
  );
}
