import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Platform, Pressable, StyleSheet, Text} from 'react-native';
import {localWallClock, wallClockAsLocalDate} from '../models/time';
import type {DateTimeInputProps} from './dateTimeInputProps';

export function DateTimeInput(props: DateTimeInputProps) {
  const {mode, value, onChange, label, text, color, dark} = props;
  const wallClock =
    mode === 'date' ? `${value}T12:00:00` : `2000-01-01T${value}:00`;
  const shown = value ? wallClockAsLocalDate(wallClock) : new Date();
  const pick = (date: Date) => {
    const picked = localWallClock(date);
    onChange(mode === 'date' ? picked.slice(0, 10) : picked.slice(11, 16));
  };
  const picker = {
    mode,
    value: shown,
    onValueChange: (_event: unknown, date: Date) => pick(date),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        themeVariant={dark ? 'dark' : 'light'}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      style={styles.button}
      // The iOS picker cannot be empty, so it appears once there is a value.
      onPress={() =>
        Platform.OS === 'ios' ? pick(shown) : DateTimePickerAndroid.open(picker)
      }>
      <Text style={[styles.text, {color}]}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, minHeight: 44, justifyContent: 'center'},
  text: {fontSize: 16, paddingHorizontal: 12},
});
