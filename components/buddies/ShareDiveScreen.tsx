import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shareDive} from '../../models/api/shares';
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
  showError,
  showToast,
  useWorkspace,
} from '../generic';
import {useAppNavigation, type ScreenProps} from '../navigation';
import {LinkChoices, choiceOf} from './LinkChoices';
import {useBuddyList} from './useBuddies';

export function ShareDiveScreen({route: {params}}: ScreenProps<'ShareDive'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {api, sync} = useWorkspace();
  const list = useBuddyList();
  const [linkIds, setLinkIds] = useState<string[]>([]);
  const [groupIds, setGroupIds] = useState<string[]>([]);
  const share = useMutation({
    async mutationFn() {
      // The server makes the copy, so it must have the latest edits.
      await sync.run();
      return api.call(shareDive, {diveId: params.diveId, linkIds, groupIds});
    },
    onSuccess({offered, held}) {
      const sentences = [
        offered && t('buddies.share.offered', {count: offered}),
        held && t('buddies.share.held', {count: held}),
      ];
      showToast(sentences.filter(Boolean).join(' '));
      navigation.goBack();
    },
    onError: showError,
  });
  const footer = (
    <Stack padded>
      <Text variant="small" color="muted">
        {t('buddies.share.explanation')}
      </Text>
      <Button
        label={t('buddies.share.send')}
        disabled={linkIds.length + groupIds.length === 0}
        busy={share.isPending}
        onPress={() => share.mutate()}
      />
    </Stack>
  );
  return (
    <Screen
      scroll
      title={t('buddies.share.action')}
      top={<OfflineBanner />}
      footer={!!list.data?.links.length && footer}>
      <QueryView query={list}>
        {({links, groups}) =>
          links.length === 0 ? (
            <EmptyState
              icon="people"
              title={t('buddies.none')}
              message={t('buddies.noneHint')}>
              <Button
                label={t('buddies.add')}
                onPress={() => navigation.push('Buddies')}
              />
            </EmptyState>
          ) : (
            <>
              {groups.length > 0 && (
                <SectionHeading inset title={t('buddies.groups.title')} />
              )}
              {groups.map(({id, name, memberLinkIds}) => (
                <ListRow
                  key={id}
                  icon="people"
                  title={name}
                  subtitle={t('buddies.groups.members', {
                    count: memberLinkIds.length,
                  })}
                  {...choiceOf(id, groupIds, setGroupIds)}
                />
              ))}
              <SectionHeading inset title={t('buddies.title')} />
              <LinkChoices
                links={links}
                chosen={linkIds}
                onChange={setLinkIds}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
