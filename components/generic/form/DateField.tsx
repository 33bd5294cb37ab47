import {useTranslation} from 'react-i18next';
import {DateTimeInput} from '../../../platform/DateTimeInput';
import {useTheme} from '../../../stylesheets';
import {IconButton} from '../IconButton';
import {InputFrame} from '../Input';
import {useFormat} from '../useFormat';
import {Field, useFormField, type FieldProps} from './Field';

interface Props extends FieldProps {
  /** The value is `YYYY-MM-DD`, or `HH:MM` for a time; undefined when not set. */
  mode?: 'date' | 'time';
  optional?: boolean;
}

export function DateField({name, mode = 'date', optional, ...field}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {colors, dark} = useTheme();
  const {value, error, set, leave} = useFormField<string | undefined>(name);
  const describe = (chosen: string) =>
    mode === 'date'
      ? format.date(chosen)
      : format.time(`2000-01-01T${chosen}:00`);
  // A browser lets a year run past four digits while it is typed.
  const readable = value && value.length <= 10;
  return (
    <Field {...field} error={error}>
      <InputFrame invalid={!!error}>
        <DateTimeInput
          mode={mode}
          label={field.label}
          value={value ?? ''}
          text={readable ? describe(value) : t('common.notSet')}
          color={value ? colors.text : colors.muted}
          dark={dark}
          onChange={next => {
            leave();
            set(next || undefined);
          }}
        />
        {optional && !!value && (
          <IconButton
            icon="close"
            size={18}
            color="muted"
            label={t('common.clearField', {label: field.label})}
            onPress={() => set(undefined)}
          />
        )}
      </InputFrame>
    </Field>
  );
}
