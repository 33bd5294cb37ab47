import {useTranslation} from 'react-i18next';
import {
  buddyGroupSchema,
  deleteBuddyGroup,
  saveBuddyGroup,
  type BuddyGroup,
  type BuddyLink,
} from '../../models/api/buddies';
import {Button, Sheet, Stack, attempt, confirm} from '../generic';
import {Form, SubmitButton, TextField} from '../generic/form';
import {LinkChoices} from './LinkChoices';
import {useBuddyChange} from './useBuddies';

interface Props {
  /** A new one has no name yet. */
  group: BuddyGroup;
  links: BuddyLink[];
  onClose(): void;
}

export function GroupSheet({group, links, onClose}: Props) {
  const {t} = useTranslation();
  const change = useBuddyChange();
  const remove = async () => {
    const agreed = await confirm({
      title: t('buddies.groups.deleteQuestion', {name: group.name}),
      message: t('buddies.groups.deleteEffect'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) {
      await change(deleteBuddyGroup, {id: group.id});
      onClose();
    }
  };
  return (
    <Sheet
      title={t(group.name ? 'buddies.groups.edit' : 'buddies.groups.create')}
      onClose={onClose}>
      <Form
        schema={buddyGroupSchema}
        initialValues={group}
        onSubmit={fields => change(saveBuddyGroup, fields).then(onClose)}>
        {({values, setFieldValue}) => (
          <>
            <Stack padded>
              <TextField name="name" label={t('buddies.groups.name')} />
            </Stack>
            <LinkChoices
              links={links}
              chosen={values.memberLinkIds}
              onChange={ids => setFieldValue('memberLinkIds', ids)}
            />
            <Stack padded>
              <SubmitButton />
              {!!group.name && (
                <Button
                  kind="plain"
                  label={t('buddies.groups.delete')}
                  onPress={() => attempt(remove)}
                />
              )}
            </Stack>
          </>
        )}
      </Form>
    </Sheet>
  );
}
