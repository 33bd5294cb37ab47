import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {Diver} from '../../models/account';
import {
  addPageManager,
  listPageStaff,
  removePageManager,
  transferPage,
  type Page,
} from '../../models/api/pages';
import {endpointQuery} from '../../services/queries';
import {
  IconButton,
  Pill,
  QueryView,
  SectionHeading,
  Stack,
  confirm,
  showActions,
  useWorkspace,
} from '../generic';
import {Form, SubmitButton, TextField} from '../generic/form';
import {DiverRow} from '../people/DiverRow';
import {usePageChange} from './usePage';

const handleForm = addPageManager.input.pick({handle: true});

function AddManager({id}: {id: string}) {
  const {t} = useTranslation();
  const change = usePageChange();
  return (
    <Form
      schema={handleForm}
      initialValues={{handle: ''}}
      onSubmit={async ({handle}, form) => {
        await change(addPageManager, {id, handle});
        form.resetForm();
      }}>
      <Stack padded gap="md">
        <TextField
          name="handle"
          label={t('pages.staff.handle')}
          hint={t('pages.staff.hint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <SubmitButton
          kind="secondary"
          icon="personAdd"
          label={t('pages.staff.add')}
        />
      </Stack>
    </Form>
  );
}

export function PageStaff({page: {id, role: myRole}}: {page: Page}) {
  const {t} = useTranslation();
  const change = usePageChange();
  const query = useQuery(
    endpointQuery(useWorkspace().api, listPageStaff, {id}),
  );

  const openMenu = ({id: diverId, displayName: name}: Diver) => {
    const action = (kind: 'transfer' | 'remove') => ({
      label: t(`pages.${kind}.action`),
      async onPress() {
        const agreed = await confirm({
          title: t(`pages.${kind}.question`, {name}),
          message: t(`pages.${kind}.effect`),
          confirmLabel: t(`pages.${kind}.confirm`),
          danger: true,
        });
        if (agreed) {
          await change(kind === 'transfer' ? transferPage : removePageManager, {
            id,
            diverId,
          });
        }
      },
    });
    showActions(
      [
        {...action('transfer'), icon: 'award'},
        {...action('remove'), icon: 'remove', danger: true},
      ],
      name,
    );
  };

  return (
    <>
      <SectionHeading inset title={t('pages.staff.title')} />
      <QueryView query={query}>
        {({staff}) =>
          staff.map(({diver, role}) => (
            <DiverRow
              key={diver.id}
              diver={diver}
              trailing={<Pill label={t(`pages.roles.${role}`)} />}
              action={
                myRole === 'owner' &&
                role === 'manager' && (
                  <IconButton
                    icon="more"
                    label={t('pages.staff.actions', {name: diver.displayName})}
                    onPress={() => openMenu(diver)}
                  />
                )
              }
            />
          ))
        }
      </QueryView>
      {myRole === 'owner' && <AddManager id={id} />}
    </>
  );
}
