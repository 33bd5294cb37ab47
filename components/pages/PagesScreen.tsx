import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  listMyPages,
  searchPages,
  type ListedPage,
} from '../../models/api/pages';
import {endpointQuery} from '../../services/queries';
import {
  Avatar,
  Button,
  EmptyState,
  ListRow,
  OfflineBanner,
  Pill,
  QueryView,
  Screen,
  SearchBox,
  SectionHeading,
  useDebounced,
  useWorkspace,
} from '../generic';
import {useAppNavigation} from '../navigation';

function PageRows({title, pages}: {title?: string; pages: ListedPage[]}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      {!!title && pages.length > 0 && <SectionHeading inset title={title} />}
      {pages.map(({id, name, kind, address, role}) => (
        <ListRow
          key={id}
          title={name}
          subtitle={[t(`pages.kinds.${kind}`), address]
            .filter(Boolean)
            .join(' · ')}
          leading={<Avatar name={name} />}
          trailing={role && <Pill label={t(`pages.roles.${role}`)} />}
          onPress={() => navigation.push('Page', {id})}
        />
      ))}
    </>
  );
}

export function PagesScreen() {
  const {t} = useTranslation();
  const {api} = useWorkspace();
  const navigation = useAppNavigation();
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed.trim());
  const mine = useQuery(endpointQuery(api, listMyPages, {})).data?.pages ?? [];
  const found = useQuery({
    ...endpointQuery(api, searchPages, {query}),
    placeholderData: keepPreviousData,
  });
  const create = () => navigation.push('PageEditor');

  const show = ({pages}: {pages: ListedPage[]}) => {
    if (pages.length === 0) {
      return (
        <EmptyState
          icon="shop"
          title={t(query ? 'pages.noMatch' : 'pages.none')}
          message={t('pages.about')}>
          <Button label={t('pages.createOwn')} onPress={create} />
        </EmptyState>
      );
    }
    return query ? (
      <PageRows pages={pages} />
    ) : (
      <>
        <PageRows
          title={t('pages.yours')}
          pages={mine.filter(page => page.role)}
        />
        <PageRows
          title={t('pages.followed')}
          pages={mine.filter(page => !page.role)}
        />
        <PageRows
          title={t('pages.newest')}
          pages={pages.filter(page => !page.role && !page.following)}
        />
      </>
    );
  };

  return (
    <Screen
      scroll
      title={t('pages.title')}
      actions={[{icon: 'add', label: t('pages.create'), onPress: create}]}
      top={
        <>
          <OfflineBanner />
          <SearchBox
            label={t('pages.search')}
            value={typed}
            onChangeText={setTyped}
          />
        </>
      }>
      <QueryView query={found}>{show}</QueryView>
    </Screen>
  );
}
