import type { LucideIcon } from 'lucide-react-native';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Shapes from 'lucide-react-native/icons/shapes';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ComponentType } from 'react';

import { formatCount } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import type { Lookups } from '@/types/api';

import { AssetTypesSection } from './AssetTypesSection';
import { FaultCodesSection } from './FaultCodesSection';
import { OfflineMapSection } from './OfflineMapSection';
import { OrganisationSection } from './OrganisationSection';
import type { SectionScreenProps } from './SectionScreen';
import { UsersSection } from './UsersSection';

export interface SettingsSection {
  /** The last segment of the section's route. */
  name: string;
  title: string;
  icon: LucideIcon;
  getSummary: (lookups: Lookups) => string;
  Content: ComponentType<SectionScreenProps>;
}

export const settingsSections: SettingsSection[] = [
  {
    name: 'organisation',
    title: 'Organisation',
    icon: Landmark,
    getSummary: ({ organisation }) => organisation.name,
    Content: OrganisationSection,
  },
  {
    name: 'asset-types',
    title: 'Asset types',
    icon: Shapes,
    getSummary: ({ asset_types }) =>
      joinDetails(
        formatCount(asset_types.length, 'type'),
        formatCount(asset_types.flatMap(({ fields }) => fields).length, 'custom field'),
      ),
    Content: AssetTypesSection,
  },
  {
    name: 'fault-codes',
    title: 'Fault codes',
    icon: TriangleAlert,
    getSummary: ({ fault_codes }) =>
      `${formatCount(fault_codes.filter(({ hidden }) => !hidden).length, 'code')} in use`,
    Content: FaultCodesSection,
  },
  {
    name: 'users',
    title: 'Users',
    icon: UsersRound,
    getSummary: ({ users }) => formatCount(users.filter(({ active }) => active).length, 'active user'),
    Content: UsersSection,
  },
  {
    name: 'offline-map',
    title: 'Offline map',
    icon: MapPinned,
    getSummary: ({ tile_archive }) => (tile_archive ? 'Your own map' : 'The built-in map'),
    Content: OfflineMapSection,
  },
];
