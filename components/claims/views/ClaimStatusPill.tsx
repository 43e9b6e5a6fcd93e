import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Pill, type PillAppearance } from '@/components/ui/Pill';
import { claimStatusLabels } from '@/constants/labels';
import type { ClaimStatus } from '@/types/api';

const appearances: Record<ClaimStatus, PillAppearance> = {
  flagged: { tone: 'warning', icon: Flag },
  accepted: { tone: 'primary', icon: ShieldCheck },
  recovered: { tone: 'success', icon: Check },
  rejected: { tone: 'neutral', icon: Ban },
};

export function ClaimStatusPill({ status }: { status: ClaimStatus }) {
  return <Pill label={claimStatusLabels[status]} {...appearances[status]} />;
}
