import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import {GEAR_TYPES, gearSchema, type Gear} from '../../models/gear';
import {withoutBlanks} from '../../models/text';
import {Screen, useRecord, useWorkspace} from '../generic';
import {
  ChoiceField,
  DateField,
  DiscardGuard,
  Form,
  SubmitButton,
  TextField,
} from '../generic/form';
import {MissingRecord} from '../generic/MissingRecord';
import {useAppNavigation, type ScreenProps} from '../navigation';

const formSchema = z.preprocess(withoutBlanks, gearSchema);

const newGear = () => ({
  id: uuid(),
  updatedAt: new Date().toISOString(),
  type: GEAR_TYPES[0],
});

function GearForm({gear}: {gear?: Gear}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const items = useWorkspace().records.of('gear');
  const [basis] = useState(gear);
  const [initialValues] = useState(() => basis ?? newGear());
  const types = GEAR_TYPES.map(value => ({
    value,
    label: t(`gear.types.${value}`),
  }));
  return (
    <Form
      schema={formSchema}
      initialValues={initialValues}
      onSubmit={async saved => {
        await items.save(saved, {basis});
        navigation.goBack();
      }}>
      <Screen scroll padded closes title={t(basis ? 'gear.edit' : 'gear.add')}>
        <ChoiceField
          name="type"
          label={t('gear.fields.type')}
          options={types}
        />
        <TextField
          name="brand"
          label={t('gear.fields.brand')}
          autoCapitalize="words"
        />
        <TextField
          name="model"
          label={t('gear.fields.model')}
          autoCapitalize="words"
        />
        <TextField
          name="serial"
          label={t('gear.fields.serial')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DateField
          optional
          name="purchasedOn"
          label={t('gear.fields.purchasedOn')}
        />
        <DateField
          optional
          name="serviceDueOn"
          label={t('gear.fields.serviceDueOn')}
        />
        <SubmitButton />
        <DiscardGuard />
      </Screen>
    </Form>
  );
}

export function GearEditorScreen({route}: ScreenProps<'GearEditor'>) {
  const {t} = useTranslation();
  const id = route.params?.id;
  const gear = useRecord('gear', id);
  return id && !gear ? (
    <MissingRecord title={t('gear.edit')} />
  ) : (
    <GearForm gear={gear} />
  );
}
