import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Pill, type PillAppearance } from '@/components/ui/Pill';
import { faultStatusLabels } from '@/constants/labels';
import type { FaultStatus } from '@/types/api';

const appearances: Record<FaultStatus, PillAppearance> = {
  open: { tone: 'danger', icon: TriangleAlert },
  ticketed: { tone: 'primary', icon: ClipboardList },
  fixed: { tone: 'success', icon: Check },
  cancelled: { tone: 'neutral', icon: Ban },
};

export function FaultStatusPill({ status }: { status: FaultStatus }) {
  return <Pill label={faultStatusLabels[status]} {...appearances[status]} />;
}
