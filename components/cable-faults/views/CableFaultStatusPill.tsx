import Cable from 'lucide-react-native/icons/cable';
import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Wrench from 'lucide-react-native/icons/wrench';

import { Pill, type PillAppearance } from '@/components/ui/Pill';
import { cableFaultStatusLabels } from '@/constants/labels';
import type { CableFaultStatus } from '@/types/api';

const appearances: Record<CableFaultStatus, PillAppearance> = {
  reported: { tone: 'danger', icon: Cable },
  located: { tone: 'warning', icon: Crosshair },
  repaired: { tone: 'primary', icon: Wrench },
  closed: { tone: 'success', icon: Check },
};

export function CableFaultStatusPill({ status }: { status: CableFaultStatus }) {
  return <Pill label={cableFaultStatusLabels[status]} {...appearances[status]} />;
}
