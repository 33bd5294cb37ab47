import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import type {MessageRow} from '../../../services/chat/rows';
import {hairline, themedStyles} from '../../../stylesheets';
import {LinkedDive} from '../../comments/dives/LinkedDive';
import {
  Avatar,
  Row,
  Tappable,
  Text,
  useFormat,
  useWorkspace,
} from '../../generic';
import {useAppNavigation} from '../../navigation';
import {ReactionChips} from '../../reactions';
import {Bubble} from './Bubble';
import {RefusedMessage} from './RefusedMessage';
import type {ChatControls} from './useConversation';

interface Props extends MessageRow {
  controls: ChatControls;
  /** Groups and rooms name each sender. */
  showsSenders: boolean;
  pageName?: string;
}

function Separator({label, accent}: {label: string; accent?: boolean}) {
  const styles = useStyles();
  const line = <View style={[styles.line, accent && styles.accentLine]} />;
  return (
    <Row style={styles.separator}>
      {line}
      <Text variant="label" color={accent ? 'accent' : 'muted'}>
        {label}
      </Text>
      {line}
    </Row>
  );
}

export const MessageItem = memo((props: Props) => {
  const {controls, message, queued, seen, startsRun} = props;
  const {id, sender, diveId, deleted} = message;
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useAppNavigation();
  const isOwn = sender.id === useWorkspace().diverId;
  const isHighlighted = useStore(
    controls.focus,
    state => state.highlightedId === id,
  );
  const name = (message.asPageId && props.pageName) || sender.displayName;
  const showsSender = props.showsSenders && !isOwn;

  return (
    <View>
      {props.startsDay && <Separator label={format.day(message.createdAt)} />}
      {props.startsUnread && (
        <Separator accent label={t('conversation.unread')} />
      )}
      <View
        role="article"
        aria-label={t('conversation.from', {name})}
        style={[
          styles.item,
          isOwn && styles.ownItem,
          startsRun && styles.first,
          isHighlighted && styles.highlighted,
        ]}>
        {showsSender && (
          <View style={styles.gutter}>
            {startsRun && (
              <Tappable
                aria-label={t('conversation.openSender', {name})}
                style={styles.avatar}
                onPress={() => navigation.push('Diver', {id: sender.id})}>
                <Avatar name={name} mediaId={sender.avatarMediaId} size={36} />
              </Tappable>
            )}
          </View>
        )}
        <View style={[styles.body, isOwn && styles.ownBody]}>
          <Bubble
            {...{controls, message, queued, seen, isOwn, name}}
            showsName={showsSender && startsRun}
          />
          {diveId && !deleted && (
            <View style={styles.wide}>
              <LinkedDive id={diveId} />
            </View>
          )}
          {!deleted && (
            <ReactionChips
              target={{type: 'message', id}}
              summary={message.reactions}
            />
          )}
          {queued?.refusal && (
            <View style={styles.wide}>
              <RefusedMessage item={queued} />
            </View>
          )}
        </View>
      </View>
    </View>
  );
});

const useStyles = themedStyles(({colors, space, touch}) => ({
  item: {flexDirection: 'row', paddingHorizontal: space.md, paddingVertical: 2},
  ownItem: {justifyContent: 'flex-end'},
  first: {marginTop: space.sm},
  highlighted: {backgroundColor: colors.warningTint},
  gutter: {width: touch},
  avatar: {height: touch},
  body: {width: '82%', alignItems: 'flex-start'},
  ownBody: {alignItems: 'flex-end'},
  wide: {alignSelf: 'stretch', marginTop: space.xs},
  separator: {paddingHorizontal: space.lg, paddingTop: space.md},
  line: {flex: 1, height: hairline, backgroundColor: colors.divider},
  accentLine: {backgroundColor: colors.accent},
}));
