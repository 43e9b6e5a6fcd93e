import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';

import { Pill, type PillProps } from '@/components/ui/Pill';
import { ticketStatusLabels } from '@/constants/labels';
import type { TicketStatus } from '@/types/api';

const statusAppearance: Record<TicketStatus, Pick<PillProps, 'tone' | 'icon'>> = {
  new: { tone: 'neutral', icon: CircleDashed },
  assigned: { tone: 'primary', icon: User },
  in_progress: { tone: 'warning', icon: Wrench },
  completed: { tone: 'success', icon: Check },
  cancelled: { tone: 'neutral', icon: Ban },
};

export function TicketStatusPill({ status }: { status: TicketStatus }) {
  return <Pill label={ticketStatusLabels[status]} {...statusAppearance[status]} />;
}
