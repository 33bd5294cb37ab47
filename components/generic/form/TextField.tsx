import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {IconButton} from '../IconButton';
import {Input, type InputProps} from '../Input';
import {Field, useFormField, type FieldProps} from './Field';

type Props = FieldProps & InputProps;

export function TextField({name, label, hint, grow, ...input}: Props) {
  const {value, error, set, leave} = useFormField<string | undefined>(name);
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <Input
        aria-label={label}
        value={value ?? ''}
        invalid={!!error}
        onChangeText={set}
        {...input}
        onBlur={event => {
          // An empty field is not wrong until the form is submitted.
          if (value) {
            leave();
          }
          input.onBlur?.(event);
        }}
      />
    </Field>
  );
}

// The decimal pad of iOS has no minus sign.
const SIGNED_PAD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Holds text, with a point or a comma; `typedNumber` in the schema reads it. */
export function NumberField(props: Props & {unit?: string; signed?: boolean}) {
  const {unit, signed, label, ...field} = props;
  const {t} = useTranslation();
  return (
    <TextField
      label={unit ? t('common.withUnit', {label, unit}) : label}
      keyboardType={signed ? SIGNED_PAD : 'decimal-pad'}
      maxLength={20}
      {...field}
    />
  );
}

export function PasswordField(props: Props) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'eyeOff' : 'eye'}
          color="muted"
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
