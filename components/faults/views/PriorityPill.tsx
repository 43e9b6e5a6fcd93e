import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/design/colors';
import { priorityLabels } from '@/constants/labels';
import type { Priority } from '@/types/api';

export const priorityTones: Record<Priority, Tone> = { p1: 'danger', p2: 'warning', p3: 'neutral' };

export function PriorityPill({ priority }: { priority: Priority }) {
  return <Pill label={priorityLabels[priority]} tone={priorityTones[priority]} />;
}
