import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {isUnsent, type MessageRow} from '../../../services/chat/rows';
import {themedStyles} from '../../../stylesheets';
import {ErrorState, IconButton, LoadingState} from '../../generic';
import {MessageItem} from './MessageItem';
import type {ChatView} from './useConversation';
import {useMarkingRead} from './useMarkingRead';
import {useSeeking} from './useSeeking';

/** Within this distance of the newest message, the list follows new ones. */
const NEAR_END = 80;
const KEEP_PLACE = {minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END};

export function MessageList({chat}: {chat: ChatView}) {
  const {controls, conversation, transcript, rows} = chat;
  const {t} = useTranslation();
  const styles = useStyles();
  const list = useRef<FlatList<MessageRow>>(null);
  const [isAtEnd, setAtEnd] = useState(true);
  const older = useMutation({mutationFn: () => controls.store.loadOlder()});
  const seekAgain = useSeeking(chat, list);
  useMarkingRead(chat, isAtEnd);

  const newest = rows[0]?.message;
  const justWritten = newest && isUnsent(newest) && newest.id;
  useEffect(() => {
    if (justWritten) {
      list.current?.scrollToOffset({offset: 0});
    }
  }, [justWritten]);

  const loadOlder = () => {
    if (transcript?.more && !older.isPending) {
      older.mutate();
    }
  };
  const beforeOldest = older.error ? (
    <ErrorState error={older.error} onRetry={loadOlder} />
  ) : (
    <LoadingState />
  );

  return (
    <View style={styles.fill}>
      <FlatList
        inverted
        ref={list}
        data={rows}
        keyExtractor={row => row.message.id}
        renderItem={({item}) => (
          <MessageItem
            {...item}
            controls={controls}
            showsSenders={
              conversation?.kind === 'group' || conversation?.kind === 'room'
            }
            pageName={conversation?.page?.name}
          />
        )}
        initialNumToRender={15}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_PLACE}
        scrollEventThrottle={100}
        onScroll={event =>
          setAtEnd(event.nativeEvent.contentOffset.y < NEAR_END)
        }
        onScrollToIndexFailed={seekAgain}
        onEndReached={loadOlder}
        ListFooterComponent={
          transcript?.more ? <View>{beforeOldest}</View> : null
        }
      />
      {!isAtEnd && (
        <IconButton
          icon="down"
          label={t('conversation.latest')}
          onPress={() => list.current?.scrollToOffset({offset: 0})}
          style={styles.latest}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  fill: {flex: 1},
  content: {paddingVertical: space.sm},
  latest: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
}));
