import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import {
  AGENCIES,
  certificationSchemaAt,
  type Certification,
} from '../../models/certification';
import {stepsOf} from '../../models/certification/ladders';
import {foldText, withoutBlanks} from '../../models/text';
import {uploadsOf} from '../../services/media/uploads';
import {
  Chip,
  ChipRow,
  Notice,
  Screen,
  useFormat,
  useWorkspace,
} from '../generic';
import {
  ChoiceField,
  DateField,
  Form,
  SubmitButton,
  TextField,
  useDiscardGuard,
} from '../generic/form';
import {useAppNavigation} from '../navigation';
import type {Scan} from './CardScanner';
import {useCardForm, type CardValues} from './cardValues';
import {PhotoField} from './PhotoField';

const formSchema = z.preprocess(
  withoutBlanks,
  certificationSchemaAt(() => Date.now()).safeExtend({
    photoUri: z.string().optional(),
  }),
);

function CardFields() {
  const {t} = useTranslation();
  const format = useFormat();
  const {values, dirty, isSubmitting, setFieldValue} = useCardForm();
  const {outcome, agency, level = '', issuedOn, dateChoices = []} = values;
  useDiscardGuard((dirty || !!values.photoUri) && !isSubmitting);

  const agencies = AGENCIES.map(value => ({
    value,
    label: value === 'other' ? t('certifications.otherAgency') : value,
  }));
  const ladder = stepsOf(agency ?? 'other').map(step => step.level);
  const suggested = ladder.includes(level)
    ? []
    : ladder.filter(each => foldText(each).includes(foldText(level)));
  const unsettled = issuedOn ? [] : dateChoices;
  const choices = (
    field: string,
    options: string[],
    label = (option: string) => option,
  ) =>
    options.length > 0 && (
      <ChipRow>
        {options.map(option => (
          <Chip
            key={option}
            label={label(option)}
            onPress={() => setFieldValue(field, option)}
          />
        ))}
      </ChipRow>
    );

  return (
    <>
      {outcome && (
        <Notice
          tone={outcome === 'read' ? 'info' : 'warning'}
          message={t(`certifications.scan.${outcome}`)}
        />
      )}
      <PhotoField />
      <ChoiceField
        name="agency"
        label={t('certifications.fields.agency')}
        options={agencies}
      />
      <TextField
        name="level"
        label={t('certifications.fields.level')}
        autoCapitalize="words"
      />
      {choices('level', suggested)}
      <TextField
        name="certNumber"
        label={t('certifications.fields.certNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField
        name="issuedOn"
        label={t('certifications.fields.issuedOn')}
        hint={unsettled.length ? t('certifications.scan.whichDate') : undefined}
      />
      {choices('issuedOn', unsettled, format.date)}
      <TextField
        name="instructor"
        label={t('certifications.fields.instructor')}
        autoCapitalize="words"
      />
      <SubmitButton />
    </>
  );
}

export function CardForm({card, scan}: {card?: Certification; scan?: Scan}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const [basis] = useState(card);
  const [initialValues] = useState<CardValues>(
    () => basis ?? {...scan, id: uuid(), updatedAt: new Date().toISOString()},
  );
  return (
    <Form
      schema={formSchema}
      initialValues={initialValues}
      onSubmit={async ({photoUri, ...saved}) => {
        const cardImageId = photoUri
          ? await uploadsOf(workspace).keep({uri: photoUri, kind: 'photo'})
          : saved.cardImageId;
        await workspace.records
          .of('certification')
          .save({...saved, cardImageId}, {basis});
        navigation.goBack();
      }}>
      <Screen
        scroll
        padded
        closes
        title={t(basis ? 'certifications.edit' : 'certifications.add')}>
        <CardFields />
      </Screen>
    </Form>
  );
}
