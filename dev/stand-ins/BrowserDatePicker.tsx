import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { fontFamilies, radii, spacing, typography } from '@/constants/design/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import type { DatePickerProps } from '@/services/dependencies';

export function BrowserDatePicker({ label, initialDate, onPick, onDismiss }: DatePickerProps) {
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <Dialog
      title={label}
      onClose={onDismiss}
      footer={<Button label="Done" disabled={!date} onPress={() => onPick(date)} />}
    >
      <input
        type="date"
        aria-label="Date"
        max="9999-12-31"
        value={date}
        onChange={(event) => setDate(event.target.value)}
        style={{
          padding: spacing.md,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radii.sm,
          background: colors.surface,
          color: colors.text,
          colorScheme: scheme,
          fontFamily: fontFamilies.regular,
          fontSize: typography.body.fontSize,
        }}
      />
    </Dialog>
  );
}
