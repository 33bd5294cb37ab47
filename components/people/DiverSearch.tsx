import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import type {Diver} from '../../models/account';
import {buddyListQuery, buddiesIn} from '../../services/buddies/list';
import {
  EmptyState,
  OfflineBanner,
  QueryView,
  SearchBox,
  useWorkspace,
} from '../generic';
import {DiverRow} from './DiverRow';
import {useDiverSearch} from './useDiverSearch';

export interface DiverSearchProps {
  onPick(diver: Diver): void;
  exclude?: string[];
}

/** A search box over its matches, or over the diver's buddies while it is empty. */
export function DiverSearch({onPick, exclude = []}: DiverSearchProps) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const search = useDiverSearch(text);
  const buddies = buddiesIn(useQuery(buddyListQuery(useWorkspace())).data);
  const list = (divers: Diver[], empty: 'noMatch' | 'prompt') => (
    <FlatList
      data={divers.filter(({id}) => !exclude.includes(id))}
      keyboardShouldPersistTaps="handled"
      renderItem={({item}) => (
        <DiverRow diver={item} onPress={() => onPick(item)} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t(`people.search.${empty}`)}
          message={t(`people.search.${empty}Hint`)}
        />
      }
    />
  );
  return (
    <>
      <OfflineBanner />
      <SearchBox
        autoFocus
        label={t('people.search.label')}
        value={text}
        onChangeText={setText}
      />
      {text.trim() ? (
        <QueryView query={search}>
          {({divers}) => list(divers, 'noMatch')}
        </QueryView>
      ) : (
        list(buddies, 'prompt')
      )}
    </>
  );
}
