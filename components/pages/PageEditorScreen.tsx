import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {createPage, updatePage, type Page} from '../../models/api/pages';
import {typedNumber} from '../../models/decimal';
import {latitudeSchema, longitudeSchema} from '../../models/geo';
import {
  HALF_A_POSITION,
  MAX_PAGE_DESCRIPTION,
  PAGE_KINDS,
  hasWholePosition,
  pageDetailsSchema,
} from '../../models/page';
import {OfflineBanner, QueryView, Screen, SectionHeading} from '../generic';
import {
  ChoiceField,
  DiscardGuard,
  Form,
  SubmitButton,
  TextField,
} from '../generic/form';
import {useAppNavigation, type ScreenProps} from '../navigation';
import {PositionField} from '../sites/PositionField';
import {usePage, usePageChange} from './usePage';

const schema = pageDetailsSchema
  .extend({
    lat: typedNumber(latitudeSchema.optional()),
    lng: typedNumber(longitudeSchema.optional()),
  })
  .refine(hasWholePosition, HALF_A_POSITION);

const valuesOf = (page?: Page) => ({
  name: page?.name ?? '',
  kind: page?.kind ?? 'club',
  description: page?.description ?? '',
  phone: page?.phone ?? '',
  email: page?.email ?? '',
  website: page?.website ?? '',
  address: page?.address ?? '',
  lat: String(page?.lat ?? ''),
  lng: String(page?.lng ?? ''),
});

const AS_TYPED = {autoCapitalize: 'none', autoCorrect: false} as const;

function PageForm({page}: {page?: Page}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const change = usePageChange();
  const [id] = useState(() => page?.id ?? newId());
  return (
    <Form
      schema={schema}
      initialValues={valuesOf(page)}
      onSubmit={async details => {
        await change(page ? updatePage : createPage, {...details, id});
        page ? navigation.goBack() : navigation.replace('Page', {id});
      }}>
      <TextField
        name="name"
        label={t('pages.fields.name')}
        autoCapitalize="words"
      />
      <ChoiceField
        name="kind"
        label={t('pages.fields.kind')}
        options={PAGE_KINDS.map(value => ({
          value,
          label: t(`pages.kinds.${value}`),
        }))}
      />
      <TextField
        multiline
        name="description"
        label={t('pages.fields.description')}
        maxLength={MAX_PAGE_DESCRIPTION}
      />
      <SectionHeading title={t('pages.contact')} />
      <TextField
        name="phone"
        label={t('pages.fields.phone')}
        keyboardType="phone-pad"
      />
      <TextField
        name="email"
        label={t('pages.fields.email')}
        keyboardType="email-address"
        {...AS_TYPED}
      />
      <TextField
        name="website"
        label={t('pages.fields.website')}
        keyboardType="url"
        {...AS_TYPED}
      />
      <TextField name="address" label={t('pages.fields.address')} />
      <PositionField label={t('pages.fields.location')} />
      <SubmitButton label={t(page ? 'common.save' : 'pages.publishPage')} />
      <DiscardGuard />
    </Form>
  );
}

const ExistingPageForm = ({id}: {id: string}) => (
  <QueryView query={usePage(id)}>{page => <PageForm page={page} />}</QueryView>
);

export function PageEditorScreen({route: {params}}: ScreenProps<'PageEditor'>) {
  const {t} = useTranslation();
  return (
    <Screen
      scroll
      padded
      title={t(params?.id ? 'pages.edit' : 'pages.create')}
      top={<OfflineBanner message={t('pages.offline')} />}>
      {params?.id ? <ExistingPageForm id={params.id} /> : <PageForm />}
    </Screen>
  );
}
