import type {CSSProperties} from 'react';
import type {DateTimeInputProps} from './dateTimeInputProps';

const plain: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: 44,
  padding: '0 10px',
  border: 0,
  background: 'none',
  font: '16px system-ui, sans-serif',
};

export function DateTimeInput(props: DateTimeInputProps) {
  const colorScheme = props.dark ? 'dark' : 'light';
  return (
    <input
      type={props.mode}
      aria-label={props.label}
      value={props.value}
      onChange={event => props.onChange(event.target.value)}
      style={{...plain, color: props.color, colorScheme}}
    />
  );
}
