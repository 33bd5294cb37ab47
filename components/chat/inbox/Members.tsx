import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Diver} from '../../../models/account';
import {addMembers, listMembers, removeMember} from '../../../models/api/chat';
import type {Conversation} from '../../../models/chat';
import {endpointQuery} from '../../../services/queries';
import {
  IconButton,
  ListRow,
  Pill,
  QueryView,
  SectionHeading,
  attempt,
  confirm,
  useWorkspace,
} from '../../generic';
import {useAppNavigation} from '../../navigation';
import {DiverPicker} from '../../people/DiverPicker';
import {DiverRow} from '../../people/DiverRow';

export function Members({conversation}: {conversation: Conversation}) {
  const {id, kind, status} = conversation;
  const {t} = useTranslation();
  const {api, diverId} = useWorkspace();
  const navigation = useAppNavigation();
  const query = useQuery(endpointQuery(api, listMembers, {id}));
  const [picking, setPicking] = useState(false);

  const add = async (diver: Diver) => {
    await api.call(addMembers, {id, diverIds: [diver.id]});
    await query.refetch();
  };
  const remove = async (diver: Diver) => {
    const agreed = await confirm({
      title: t('chat.group.removeQuestion', {name: diver.displayName}),
      message: t('chat.group.removeEffect'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (agreed) {
      await api.call(removeMember, {id, diverId: diver.id});
      await query.refetch();
    }
  };

  return (
    <>
      <SectionHeading inset title={t('chat.info.members')} />
      {kind === 'group' && status === 'active' && (
        <ListRow
          icon="personAdd"
          title={t('chat.group.add')}
          onPress={() => setPicking(true)}
        />
      )}
      <QueryView query={query}>
        {({items, adminId}) =>
          items.map(diver => (
            <DiverRow
              key={diver.id}
              diver={diver}
              trailing={
                diver.id === adminId && <Pill label={t('chat.group.admin')} />
              }
              action={
                adminId === diverId &&
                diver.id !== diverId && (
                  <IconButton
                    icon="close"
                    label={t('common.removeItem', {name: diver.displayName})}
                    onPress={() => attempt(() => remove(diver))}
                  />
                )
              }
              onPress={() => navigation.push('Diver', {id: diver.id})}
            />
          ))
        }
      </QueryView>
      {picking && (
        <DiverPicker
          title={t('chat.group.add')}
          exclude={query.data?.items.map(diver => diver.id)}
          onPick={diver => attempt(() => add(diver))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
