import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import Cctv from 'lucide-react-native/icons/cctv';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Cylinder from 'lucide-react-native/icons/cylinder';
import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapPin from 'lucide-react-native/icons/map-pin';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Signpost from 'lucide-react-native/icons/signpost';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import Zap from 'lucide-react-native/icons/zap';

import { type AssetTypeIconName, toAssetTypeIconName } from '@/constants/assetTypeIcons';

const iconsByName: Record<AssetTypeIconName, LucideIcon> = {
  column: LampCeiling,
  bulb: Lightbulb,
  pillar: Zap,
  bollard: Cylinder,
  sign: Signpost,
  tree: TreeDeciduous,
  manhole: CircleDot,
  camera: Cctv,
  charger: PlugZap,
  box: Box,
  pin: MapPin,
};

export function getAssetTypeIcon(icon: string | undefined): LucideIcon {
  return iconsByName[toAssetTypeIconName(icon)];
}
