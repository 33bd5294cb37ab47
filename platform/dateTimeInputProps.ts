export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`; empty when not set. */
  value: string;
  onChange(value: string): void;
  label: string;
  /** The value as the diver reads it, where the platform does not draw it. */
  text: string;
  color: string;
  dark: boolean;
}
