import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {answerRequest} from '../../../models/api/chat';
import type {ConversationStore} from '../../../services/chat/store';
import {Button, Notice, Stack, showError, useWorkspace} from '../../generic';
import {useAppNavigation} from '../../navigation';

/** Takes the composer's place until a stranger's conversation is accepted. */
export function RequestBar({store}: {store: ConversationStore}) {
  const {t} = useTranslation();
  const {api} = useWorkspace();
  const navigation = useAppNavigation();
  const {mutate, isPending} = useMutation({
    mutationFn: (accept: boolean) =>
      api.call(answerRequest, {id: store.id, accept}),
    onSuccess: (_, accept) => (accept ? store.refresh() : navigation.goBack()),
    onError: showError,
  });
  return (
    <Stack padded>
      <Notice
        title={t('conversation.request.title')}
        message={t('conversation.request.message')}>
        <Button
          kind="plain"
          label={t('conversation.request.decline')}
          disabled={isPending}
          onPress={() => mutate(false)}
        />
        <Button
          label={t('conversation.request.accept')}
          disabled={isPending}
          onPress={() => mutate(true)}
        />
      </Notice>
    </Stack>
  );
}
