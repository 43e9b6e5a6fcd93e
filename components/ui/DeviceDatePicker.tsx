import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { toIsoDate } from '@/lib/format/dates';
import type { DatePickerProps } from '@/services/dependencies';

import { Button } from './Button';
import { Dialog } from './Dialog';

function AndroidDatePicker({ initialDate, onPick, onDismiss }: DatePickerProps) {
  const openPicker = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: parseISO(initialDate),
      onValueChange: (_, date) => onPick(toIsoDate(date)),
      onDismiss,
    }),
  );
  useEffect(() => {
    openPicker();
  }, []);
  return null;
}

function IosDatePicker({ label, initialDate, onPick, onDismiss }: DatePickerProps) {
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(() => parseISO(initialDate));
  return (
    <Dialog
      title={label}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onPick(toIsoDate(date))} />}
    >
      <DateTimePicker
        value={date}
        display="inline"
        locale="en-GB"
        themeVariant={scheme}
        accentColor={colors.primary.text}
        onValueChange={(_, pickedDate) => setDate(pickedDate)}
        style={styles.calendar}
      />
    </Dialog>
  );
}

/** Android has a system dialog. iOS has only the calendar view. */
export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
