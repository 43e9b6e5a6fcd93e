import { Pill } from '@/components/ui/Pill';
import { assetStatusLabels } from '@/constants/labels';
import type { AssetStatus } from '@/types/api';

import { assetStatusAppearance } from './assetStatusAppearance';

export function AssetStatusPill({ status }: { status: AssetStatus }) {
  return <Pill label={assetStatusLabels[status]} {...assetStatusAppearance[status]} />;
}
