import type { LucideIcon } from 'lucide-react-native';
import Cpu from 'lucide-react-native/icons/cpu';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';

import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useDateFormat } from '@/hooks/useDateFormat';
import { describeComponent, describeGuarantee } from '@/lib/assets/components';
import { formatDate } from '@/lib/format/dates';
import { isUnderGuarantee } from '@/lib/writes/components';
import type { Component } from '@/types/api';

const iconsByKindPattern = [
  { pattern: /lantern|lamp/i, icon: Lightbulb },
  { pattern: /photocell/i, icon: Sun },
];

export function getComponentIcon(kind: string): LucideIcon {
  return iconsByKindPattern.find(({ pattern }) => pattern.test(kind))?.icon ?? Cpu;
}

export function ComponentRow({ component }: { component: Component }) {
  const { today } = useDateFormat();
  const { kind, removed_on } = component;
  return (
    <ListRow
      title={describeComponent(component)}
      subtitle={removed_on ? `Removed ${formatDate(removed_on)}` : describeGuarantee(component, today)}
      icon={getComponentIcon(kind)}
      trailing={
        !removed_on &&
        isUnderGuarantee(component, today) && <Pill label="Covered" tone="primary" icon={ShieldCheck} />
      }
    />
  );
}
