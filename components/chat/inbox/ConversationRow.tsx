import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Conversation} from '../../../models/chat';
import {
  Avatar,
  Badge,
  Icon,
  ListRow,
  Row,
  Stack,
  Text,
  useFormat,
  useWorkspace,
} from '../../generic';
import {useConversationName} from './naming';

function usePreview({last, kind, page}: Conversation) {
  const {t} = useTranslation();
  const {diverId} = useWorkspace();
  if (!last || last.deleted) {
    return t(last ? 'chat.inbox.deleted' : 'chat.inbox.noMessages');
  }
  const {sender, text, asPageId} = last;
  if (sender.id === diverId) {
    return t('chat.inbox.fromYou', {text});
  }
  const name = asPageId && page ? page.name : sender.displayName;
  return kind === 'direct' ? text : t('chat.inbox.from', {name, text});
}

export function ConversationRow(props: {
  conversation: Conversation;
  onPress(): void;
}) {
  const {conversation, onPress} = props;
  const {peer, last, muted, unread} = conversation;
  const format = useFormat();
  const name = useConversationName()(conversation);
  return (
    <ListRow
      title={name}
      subtitle={usePreview(conversation)}
      leading={
        <Avatar
          name={peer?.displayName ?? name}
          mediaId={peer?.avatarMediaId}
        />
      }
      trailing={
        <Stack gap="xs" style={styles.status}>
          {last && (
            <Text variant="caption" color="muted">
              {format.relative(last.createdAt)}
            </Text>
          )}
          <Row gap="xs">
            {muted && <Icon name="bellOff" size={16} color="muted" />}
            <Badge count={unread} />
          </Row>
        </Stack>
      }
      chevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({status: {alignItems: 'flex-end'}});
