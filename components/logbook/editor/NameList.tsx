import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '../../../models/dive';
import type {Facet, Group} from '../../../models/logbook/facets';
import {Chip, ChipRow, IconButton, Stack, Text} from '../../generic';
import {TextField, useFormField} from '../../generic/form';
import {Suggestions} from './Suggestions';

interface Props {
  name: 'buddyNames' | 'marineLife';
  /** The field that holds the name being typed. */
  typedName: 'typedBuddy' | 'typedSpecies';
  label: string;
  facet: Facet;
  /** With the earlier dives that hold the name, when it was suggested. */
  onAdd(name: string, suggested?: Group): void;
  onRemove(index: number): void;
}

/** Names as chips, with a box that adds one and suggests the diver's own. */
export function NameList({
  name,
  typedName,
  label,
  facet,
  onAdd,
  onRemove,
}: Props) {
  const {t} = useTranslation();
  const {value: names, error} = useFormField<string[]>(name);
  const typed = useFormField<string>(typedName).value;
  return (
    <Stack gap="xs">
      {names.length > 0 && (
        <ChipRow>
          {names.map((each, index) => (
            <Chip
              key={index}
              selected
              label={each}
              trailingIcon="close"
              aria-label={t('common.removeItem', {name: each})}
              onPress={() => onRemove(index)}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        name={typedName}
        label={label}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={() => onAdd(typed)}
        trailing={
          typed.trim() !== '' && (
            <IconButton
              icon="add"
              label={t('common.add')}
              onPress={() => onAdd(typed)}
            />
          )
        }
      />
      {!!error && (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      )}
      <Suggestions
        facet={facet}
        typed={typed}
        taken={names}
        onPick={group => onAdd(group.value, group)}
      />
    </Stack>
  );
}
