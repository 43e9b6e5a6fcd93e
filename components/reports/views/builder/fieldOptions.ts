import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import List from 'lucide-react-native/icons/list';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Type from 'lucide-react-native/icons/type';

import type { Option } from '@/components/ui/OptionDialog';
import { isCustomField } from '@/lib/reports/values';
import type { ReportField, ReportValueKind } from '@/types/api';

const kindIcons: Record<ReportValueKind, LucideIcon> = {
  text: Type,
  choice: List,
  bool: ToggleRight,
  number: Hash,
  money: Banknote,
  date: Calendar,
  datetime: Calendar,
  month: Calendar,
};

export function toFieldOption({ column: { key, label, kind } }: ReportField): Option<string> {
  return {
    value: key,
    label,
    icon: kindIcons[kind],
    description: isCustomField(key) ? 'Custom field' : undefined,
  };
}

/** The fields that can be filtered and grouped by. */
export function listFieldOptions(fields: ReportField[]): Option<string>[] {
  return fields.filter((field) => field.operators.length > 0).map(toFieldOption);
}
