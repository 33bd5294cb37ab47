import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import type {z} from 'zod';
import {addSite} from '../../models/api/sites';
import {distanceM, type Position} from '../../models/geo';
import {
  MAX_SITE_DESCRIPTION,
  SITE_TYPES,
  newSiteSchema,
  type Site,
} from '../../models/site';
import {catalogueOf} from '../../services/sites';
import {
  Button,
  OfflineBanner,
  Screen,
  Sheet,
  Stack,
  Text,
  showToast,
  useWorkspace,
} from '../generic';
import {
  ChoiceField,
  DiscardGuard,
  Form,
  SubmitButton,
  TextField,
} from '../generic/form';
import {useAppNavigation, type ScreenProps} from '../navigation';
import {CountryField} from './CountryField';
import {PositionField, typedPositionSchema} from './PositionField';
import {SiteRow} from './SiteRow';
import {useCatalogue} from './useCatalogue';

const SAME_COUNTRY_WITHIN_M = 30_000;

const schema = newSiteSchema.extend(typedPositionSchema.shape);

function SiteFields() {
  const {t} = useTranslation();
  const {index} = useCatalogue();
  const {values, setFieldValue} = useFormikContext<{country: string}>();
  const [guess, setGuess] = useState('');

  const guessCountry = (pin: Position) => {
    const [neighbour] = index?.nearest(pin, 1) ?? [];
    const isNear =
      neighbour && distanceM(pin, neighbour) < SAME_COUNTRY_WITHIN_M;
    // A country that the diver chose stays.
    if (values.country === guess) {
      const country = isNear ? neighbour.country : '';
      setGuess(country);
      void setFieldValue('country', country, false);
    }
  };

  return (
    <>
      <TextField
        name="name"
        label={t('sites.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PositionField
        label={t('sites.fields.position')}
        onPlaced={guessCountry}
      />
      <CountryField />
      <ChoiceField
        name="type"
        label={t('sites.fields.type')}
        options={SITE_TYPES.map(value => ({
          value,
          label: t(`sites.types.${value}`),
        }))}
      />
      <TextField
        multiline
        name="description"
        label={t('sites.add.description')}
        maxLength={MAX_SITE_DESCRIPTION}
      />
    </>
  );
}

export function AddSiteScreen({route: {params}}: ScreenProps<'AddSite'>) {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const [id] = useState(() => newId());
  const [doubt, setDoubt] = useState<{
    similar: Site[];
    answer(chosen?: Site | 'new'): void;
  }>();

  const askWhich = (similar: Site[]) =>
    new Promise<Site | 'new' | undefined>(answer =>
      setDoubt({similar, answer}),
    ).finally(() => setDoubt(undefined));

  async function submit(site: z.output<typeof schema>, evenIfSimilar = false) {
    const {added, similar} = await workspace.api.call(addSite, {
      ...site,
      id,
      evenIfSimilar,
    });
    if (added) {
      catalogueOf(workspace).include(added);
      showToast(t('sites.add.done'));
    }
    const chosen = added ?? (await askWhich(similar));
    if (chosen === 'new') {
      await submit(site, true);
    } else if (chosen) {
      navigation.replace('Site', {id: chosen.id});
    }
  }

  return (
    <Form
      schema={schema}
      initialValues={{
        name: params?.name ?? '',
        lat: '',
        lng: '',
        country: '',
        type: 'reef',
        description: '',
      }}
      onSubmit={site => submit(site)}>
      <Screen
        scroll
        padded
        title={t('sites.add.title')}
        top={<OfflineBanner message={t('sites.add.offline')} />}>
        <SiteFields />
        <Text variant="small" color="muted">
          {t('sites.add.public')}
        </Text>
        <SubmitButton label={t('sites.add.submit')} />
        <DiscardGuard />
        {doubt && (
          <Sheet
            title={t('sites.add.didYouMean')}
            onClose={() => doubt.answer()}>
            {doubt.similar.map(site => (
              <SiteRow
                key={site.id}
                site={site}
                onPress={() => doubt.answer(site)}
              />
            ))}
            <Stack padded>
              <Button
                kind="secondary"
                label={t('sites.add.anyway')}
                onPress={() => doubt.answer('new')}
              />
            </Stack>
          </Sheet>
        )}
      </Screen>
    </Form>
  );
}
