import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Tone } from '@/constants/design/colors';
import type { AssetStatus } from '@/types/api';

export const assetStatusAppearance: Record<AssetStatus, { tone: Tone; icon: LucideIcon }> = {
  ok: { tone: 'success', icon: Check },
  faulty: { tone: 'danger', icon: TriangleAlert },
  in_work: { tone: 'warning', icon: Wrench },
  removed: { tone: 'neutral', icon: Ban },
};
