import {Chip, ChipRow} from '../Chip';
import {Segmented, type Option} from '../Segmented';
import {Field, useFormField, type FieldProps} from './Field';

interface Props extends FieldProps {
  options: readonly Option[];
  /** Tapping the chosen option again leaves the field undefined. */
  optional?: boolean;
}

const MAX_SEGMENTS = 4;

export function ChoiceField({name, options, optional, ...field}: Props) {
  const {value, error, set} = useFormField<string | undefined>(name);
  const choose = (next: string) =>
    set(optional && next === value ? undefined : next);
  return (
    <Field {...field} error={error}>
      {options.length <= MAX_SEGMENTS ? (
        <Segmented
          label={field.label}
          options={options}
          value={value}
          onChange={choose}
        />
      ) : (
        <ChipRow role="radiogroup" aria-label={field.label}>
          {options.map(option => (
            <Chip
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              label={option.label}
              selected={option.value === value}
              onPress={() => choose(option.value)}
            />
          ))}
        </ChipRow>
      )}
    </Field>
  );
}
