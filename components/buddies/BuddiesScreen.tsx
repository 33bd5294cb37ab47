import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {addBuddy, type BuddyGroup} from '../../models/api/buddies';
import {buddiesIn} from '../../services/buddies/list';
import {
  Button,
  EmptyState,
  ListRow,
  OfflineBanner,
  QueryView,
  Screen,
  SectionHeading,
  Stack,
  Text,
  attempt,
} from '../generic';
import {DiverPicker} from '../people/DiverPicker';
import {BuddyRow} from './BuddyRow';
import {GroupSheet} from './GroupSheet';
import {InviteSheet} from './InviteSheet';
import {useBuddyChange, useBuddyList} from './useBuddies';

export function BuddiesScreen() {
  const {t} = useTranslation();
  const list = useBuddyList();
  const change = useBuddyChange();
  const [sheet, setSheet] = useState<'add' | 'invite' | BuddyGroup>();
  const close = () => setSheet(undefined);
  const buttons = (
    <>
      <Button
        icon="personAdd"
        label={t('buddies.add')}
        onPress={() => setSheet('add')}
      />
      <Button
        kind="secondary"
        icon="mail"
        label={t('buddies.invite.action')}
        onPress={() => setSheet('invite')}
      />
    </>
  );
  return (
    <Screen scroll title={t('buddies.title')} top={<OfflineBanner />}>
      <QueryView query={list}>
        {({links, groups}) =>
          links.length + groups.length === 0 ? (
            <EmptyState
              icon="people"
              title={t('buddies.none')}
              message={t('buddies.noneHint')}>
              {buttons}
            </EmptyState>
          ) : (
            <>
              {links.map(link => (
                <BuddyRow key={link.id} link={link} />
              ))}
              <Stack padded>
                <Text variant="small" color="muted">
                  {t('buddies.defaultHint')}
                </Text>
                {buttons}
              </Stack>
              <SectionHeading inset title={t('buddies.groups.title')} />
              {groups.map(group => (
                <ListRow
                  key={group.id}
                  icon="people"
                  title={group.name}
                  subtitle={t('buddies.groups.members', {
                    count: group.memberLinkIds.length,
                  })}
                  onPress={() => setSheet(group)}
                />
              ))}
              <ListRow
                icon="add"
                chevron={false}
                title={t('buddies.groups.create')}
                onPress={() =>
                  setSheet({id: uuid(), name: '', memberLinkIds: []})
                }
              />
            </>
          )
        }
      </QueryView>
      {sheet === 'add' && (
        <DiverPicker
          title={t('buddies.add')}
          exclude={buddiesIn(list.data).map(({id}) => id)}
          onPick={({handle}) => attempt(() => change(addBuddy, {handle}))}
          onClose={close}
        />
      )}
      {sheet === 'invite' && <InviteSheet onClose={close} />}
      {typeof sheet === 'object' && (
        <GroupSheet
          group={sheet}
          links={list.data?.links ?? []}
          onClose={close}
        />
      )}
    </Screen>
  );
}
