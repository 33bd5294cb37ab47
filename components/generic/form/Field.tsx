import {useField, useFormikContext} from 'formik';
import type {ReactNode} from 'react';
import {Stack} from '../Stack';
import {Text} from '../Text';

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  /** Shares a `Row` evenly with its neighbours. */
  grow?: boolean;
}

/** A field's value, and its error once the diver has left it or submitted. */
export function useFormField<Value>(name: string) {
  const [{value}, {error, touched}, helpers] = useField<Value>(name);
  const {submitCount} = useFormikContext();
  const shown = (touched || submitCount > 0) && typeof error === 'string';
  return {
    value,
    error: shown ? error : undefined,
    set: (next: Value) => void helpers.setValue(next),
    leave: () => void helpers.setTouched(true),
  };
}

interface Props extends Omit<FieldProps, 'name'> {
  error?: string;
  children: ReactNode;
}

/** The label above a control, and the error or hint below it. */
export function Field({label, hint, error, grow, children}: Props) {
  return (
    <Stack gap="xs" grow={grow}>
      <Text variant="label" color="accent">
        {label}
      </Text>
      {children}
      {!!(error ?? hint) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="small"
          color={error ? 'danger' : 'muted'}>
          {error ?? hint}
        </Text>
      )}
    </Stack>
  );
}
