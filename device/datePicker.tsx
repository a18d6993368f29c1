import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import { colors, sizes, typography } from '@/constants/theme';
import { formatDate, formatTime } from '@/utils/dates';

export type DatePickerProps = {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
};

export type DatePickerAdapter = { DatePicker: ComponentType<DatePickerProps> };

function IosDatePicker({ label, onChange, ...props }: DatePickerProps) {
  return (
    <DateTimePicker
      {...props}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.primaryText}
      onValueChange={(_event, value) => onChange(value)}
      style={styles.control}
    />
  );
}

function AndroidDatePicker({ label, onChange, ...props }: DatePickerProps) {
  const text = props.mode === 'date' ? formatDate(props.value) : formatTime(props.value);
  const openDialog = () => DateTimePickerAndroid.open({ ...props, onValueChange: (_event, value) => onChange(value) });
  return (
    <Pressable role="button" aria-label={`${label}, ${text}`} onPress={openDialog} style={styles.control}>
      <Text style={styles.text}>{text}</Text>
    </Pressable>
  );
}

export const datePicker: DatePickerAdapter = { DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker };

const styles = StyleSheet.create({
  control: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: sizes.touchTarget, minWidth: 96 },
  text: { ...typography.cardTitle, color: colors.text },
});
