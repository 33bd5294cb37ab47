import {useInfiniteQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {searchMessages} from '../../../models/api/messages';
import {pagedQuery} from '../../../services/queries';
import {
  Button,
  EmptyState,
  ListRow,
  PagedList,
  SearchBox,
  Sheet,
  useDebounced,
  useFormat,
  useWorkspace,
} from '../../generic';
import type {ChatControls} from './useConversation';

interface Props {
  controls: ChatControls;
  onClose(): void;
}

export function SearchSheet({controls, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {api} = useWorkspace();
  const [text, setText] = useState('');
  const query = useDebounced(text.trim());
  const found = useInfiniteQuery({
    ...pagedQuery(api, searchMessages, {
      conversationId: controls.store.id,
      query,
    }),
    enabled: !!query,
    persister: undefined,
  });
  return (
    <Sheet tall title={t('conversation.search.title')} onClose={onClose}>
      <SearchBox
        autoFocus
        label={t('common.search')}
        value={text}
        onChangeText={setText}
      />
      {!!query && (
        <PagedList
          query={found}
          itemsOf={page => page.items}
          keyExtractor={({id}) => id}
          renderItem={({item}) => (
            <ListRow
              title={item.text}
              subtitle={`${item.sender.displayName} · ${format.dateTime(item.createdAt)}`}
              onPress={() => {
                onClose();
                controls.show(item.id);
              }}
            />
          )}
          empty={
            <EmptyState
              icon="search"
              title={t('conversation.search.none')}
              message={t('conversation.search.noneHint')}>
              {found.hasNextPage && (
                <Button
                  kind="secondary"
                  label={t('conversation.search.further')}
                  onPress={() => void found.fetchNextPage()}
                />
              )}
            </EmptyState>
          }
        />
      )}
    </Sheet>
  );
}
