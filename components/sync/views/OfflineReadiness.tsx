import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapIcon from 'lucide-react-native/icons/map';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useOwnTickets } from '@/hooks/useOwnTickets';
import { formatCount } from '@/lib/format/numbers';

export function OfflineReadiness() {
  const { data: tickets } = useOwnTickets();
  return (
    <Section title="Works without signal" gap="sm">
      <Card>
        {tickets && (
          <ListRow
            icon={ClipboardList}
            title="Your tickets"
            subtitle={
              tickets.length > 0
                ? `${formatCount(tickets.length, 'ticket')} saved on this device`
                : 'None are assigned to you'
            }
          />
        )}
        <ListRow icon={MapIcon} title="Map and search" subtitle="In the areas you have viewed" />
        <ListRow icon={TriangleAlert} title="Reporting faults" subtitle="Sent when signal returns" />
      </Card>
    </Section>
  );
}
