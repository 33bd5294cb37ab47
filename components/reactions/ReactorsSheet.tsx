import {useInfiniteQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {listReactors} from '../../models/api/reactions';
import {pagedQuery} from '../../services/queries';
import {themedStyles} from '../../stylesheets';
import {
  Chip,
  ChipRow,
  EmptyState,
  OfflineBanner,
  PagedList,
  Sheet,
  Text,
  useWorkspace,
} from '../generic';
import {openScreen} from '../navigation';
import {DiverRow} from '../people/DiverRow';
import {closeSheet, type Subject} from './sheets';
import {useReactions} from './useReactions';

export function ReactorsSheet(subject: Subject) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {api} = useWorkspace();
  const {chips} = useReactions(subject);
  const [only, setOnly] = useState<string>();
  const reactors = useInfiniteQuery({
    ...pagedQuery(api, listReactors, {...subject.target, emoji: only}),
    staleTime: 0,
  });
  return (
    <Sheet tall title={t('reactions.whoReacted')} onClose={closeSheet}>
      <OfflineBanner />
      <PagedList
        query={reactors}
        itemsOf={page => page.items}
        keyExtractor={({diver, emoji}) => diver.id + emoji}
        ListHeaderComponent={
          <ChipRow style={styles.filters}>
            <Chip
              label={t('reactions.all')}
              selected={!only}
              onPress={() => setOnly(undefined)}
            />
            {chips.map(({emoji, count}) => (
              <Chip
                key={emoji}
                label={`${emoji} ${count}`}
                selected={emoji === only}
                onPress={() => setOnly(emoji)}
              />
            ))}
          </ChipRow>
        }
        renderItem={({item: {diver, emoji}}) => (
          <DiverRow
            diver={diver}
            trailing={<Text variant="title">{emoji}</Text>}
            onPress={() => {
              closeSheet();
              openScreen('Diver', {id: diver.id});
            }}
          />
        )}
        empty={<EmptyState icon="smile" title={t('reactions.nobody')} />}
      />
    </Sheet>
  );
}

const useStyles = themedStyles(({space}) => ({
  filters: {paddingHorizontal: space.lg},
}));
