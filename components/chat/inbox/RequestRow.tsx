import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {answerRequest} from '../../../models/api/chat';
import type {Conversation} from '../../../models/chat';
import {refetchConversations} from '../../../services/inbox';
import {Button, Row, attempt, useWorkspace} from '../../generic';
import {ConversationRow} from './ConversationRow';

export function RequestRow(props: {
  conversation: Conversation;
  onPress(): void;
}) {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const answer = (accept: boolean) =>
    attempt(async () => {
      await workspace.api.call(answerRequest, {
        id: props.conversation.id,
        accept,
      });
      await refetchConversations(workspace);
    });
  return (
    <>
      <ConversationRow {...props} />
      <Row padded>
        <Button
          kind="secondary"
          label={t('chat.inbox.decline')}
          onPress={() => answer(false)}
          style={styles.half}
        />
        <Button
          label={t('chat.inbox.accept')}
          onPress={() => answer(true)}
          style={styles.half}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({half: {flex: 1}});
