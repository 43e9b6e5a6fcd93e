import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { Icon } from './Icon';

/** The box of a checkbox. The row or card around it is the control. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon icon={isChecked ? SquareCheck : Square} size={22} color={isChecked ? 'primary' : 'tertiary'} />
  );
}
