import {useTranslation} from 'react-i18next';
import type {Excerpt} from '../../../models/chat';
import {isUnsent, type MessageRow} from '../../../services/chat/rows';
import {themedStyles} from '../../../stylesheets';
import {RichText} from '../../compose';
import {Tappable, Text, useFormat, useOnline} from '../../generic';
import {Reactable} from '../../reactions';
import type {ChatControls} from './useConversation';
import {useMessageActions} from './useMessageActions';

interface Props extends Pick<MessageRow, 'message' | 'queued' | 'seen'> {
  controls: ChatControls;
  isOwn: boolean;
  name: string;
  showsName: boolean;
}

function useStatus({message, queued, seen, isOwn}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const online = useOnline();
  if (queued && !queued.refusal) {
    return t(online ? 'conversation.sending' : 'conversation.waiting');
  }
  const stands = !message.deleted;
  return [
    stands && message.edited && t('conversation.edited'),
    format.time(message.createdAt),
    stands &&
      isOwn &&
      !queued &&
      t(seen ? 'conversation.seen' : 'conversation.sent'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function Quote({quoted, onPress}: {quoted: Excerpt; onPress(): void}) {
  const {t} = useTranslation();
  return (
    <Tappable style={useStyles().quote} onPress={onPress}>
      <Text variant="label" color="accent" numberOfLines={1}>
        {quoted.sender.displayName}
      </Text>
      <Text variant="small" color="muted" numberOfLines={2}>
        {quoted.deleted ? t('conversation.deleted') : quoted.text}
      </Text>
    </Tappable>
  );
}

export function Bubble(props: Props) {
  const {controls, message, isOwn, name, showsName} = props;
  const {id, deleted, replyTo} = message;
  const {t} = useTranslation();
  const styles = useStyles();
  const status = useStatus(props);
  const actions = useMessageActions(controls, message);
  const text = deleted ? t('conversation.deleted') : message.text;
  return (
    <Reactable
      target={{type: 'message', id}}
      summary={message.reactions}
      actions={actions}
      disabled={deleted || isUnsent(message)}
      label={`${name}: ${text}, ${status}`}
      style={[styles.bubble, isOwn && styles.own]}>
      {showsName && (
        <Text variant="label" color="accent" numberOfLines={1}>
          {name}
        </Text>
      )}
      {replyTo && !deleted && (
        <Quote quoted={replyTo} onPress={() => controls.show(replyTo.id)} />
      )}
      {deleted ? (
        <Text color="muted" style={styles.deleted}>
          {text}
        </Text>
      ) : (
        <RichText text={text} />
      )}
      <Text variant="caption" color="muted" style={styles.status}>
        {status}
      </Text>
    </Reactable>
  );
}

const useStyles = themedStyles(({colors, space, radius, touch}) => ({
  bubble: {
    maxWidth: '100%',
    minHeight: touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm - 2,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  own: {borderColor: colors.profileBottom, backgroundColor: colors.tint},
  quote: {
    minHeight: touch,
    justifyContent: 'center',
    marginVertical: space.xs,
    paddingLeft: space.sm,
    borderLeftWidth: 3,
    borderColor: colors.accent,
  },
  deleted: {fontStyle: 'italic'},
  status: {textAlign: 'right'},
}));
