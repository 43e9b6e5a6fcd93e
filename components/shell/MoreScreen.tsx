import { type Href, useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileUp from 'lucide-react-native/icons/file-up';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';

import { LinkList } from '@/components/ui/LinkList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { roleLabels } from '@/constants/labels';
import { useSession } from '@/contexts/SessionContext';
import { useLookups } from '@/hooks/useLookups';
import { joinDetails } from '@/lib/format/text';
import type { Permission } from '@/types/api';

interface MenuLink {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  href: Href;
}

const managementLinks: (MenuLink & { permission: Permission })[] = [
  {
    title: 'Guarantee claims',
    subtitle: 'Recover money from suppliers',
    icon: ShieldCheck,
    href: '/claims',
    permission: 'read_claims',
  },
  {
    title: 'Bulk update',
    subtitle: 'Change many assets at once',
    icon: Layers,
    href: '/bulk-update',
    permission: 'bulk_update_assets',
  },
  {
    title: 'Import',
    subtitle: 'Load assets from a spreadsheet',
    icon: FileUp,
    href: '/import',
    permission: 'import_assets',
  },
  {
    title: 'Settings',
    subtitle: 'Types, fault codes and users',
    icon: Settings,
    href: '/settings',
    permission: 'manage_settings',
  },
];

export function MoreScreen() {
  const { user, permissions } = useSession();
  const { organisation } = useLookups();
  const permittedLinks = managementLinks.filter(({ permission }) => permissions.includes(permission));
  const personalLinks: MenuLink[] = [
    {
      title: 'Account',
      subtitle: joinDetails(user.display_name, roleLabels[user.role]),
      icon: UserRound,
      href: '/account',
    },
    { title: 'Sync', subtitle: 'Work saved on this device', icon: CloudUpload, href: '/sync' },
  ];

  return (
    <Screen title="More" subtitle={organisation.name} layout="form">
      {permittedLinks.length > 0 && <MenuSection title="Manage" links={permittedLinks} />}
      <MenuSection title="You and this device" links={personalLinks} />
    </Screen>
  );
}

function MenuSection({ title, links }: { title: string; links: MenuLink[] }) {
  const router = useRouter();
  return (
    <Section title={title} gap="sm">
      <LinkList
        rows={links.map(({ title, subtitle, icon, href }) => ({
          title,
          subtitle,
          icon,
          tone: 'primary',
          onPress: () => router.navigate(href),
        }))}
      />
    </Section>
  );
}
