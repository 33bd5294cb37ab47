import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import type {Site} from '../../models/site';
import {EmptyState, ListRow, OfflineBanner, SearchBox, Sheet} from '../generic';
import {SiteRow} from './SiteRow';
import {useSiteSearch} from './useCatalogue';
import {useWhereabouts} from './useWhereabouts';

const INLINE_MATCHES = 3;

interface Props {
  typed: string;
  onPick(site: Pick<Site, 'name'> & {id?: string}): void;
}

/** The best few sites for a name that is being typed. */
export function SiteMatches({typed, onPick}: Props) {
  const {here} = useWhereabouts();
  return useSiteSearch(typed, here, INLINE_MATCHES).map(site => (
    <SiteRow
      key={site.id}
      site={site}
      from={here}
      chevron={false}
      onPress={() => onPick(site)}
    />
  ));
}

/** The whole catalogue in a sheet, nearest first. Mount it to open it. */
export function SitePicker({onClose, ...props}: Props & {onClose(): void}) {
  const {t} = useTranslation();
  const {here, region, locateQuietly} = useWhereabouts();
  const [typed, setTyped] = useState(props.typed);
  const name = typed.trim();
  const sites = useSiteSearch(name, name ? here : (here ?? region));
  useEffect(() => void locateQuietly(), [locateQuietly]);

  const pick: Props['onPick'] = site => {
    props.onPick(site);
    onClose();
  };
  return (
    <Sheet tall title={t('sites.picker.title')} onClose={onClose}>
      <OfflineBanner />
      <SearchBox
        label={t('sites.search')}
        value={typed}
        onChangeText={setTyped}
      />
      <FlatList
        data={sites}
        keyExtractor={site => site.id}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          name ? (
            <ListRow
              icon="edit"
              chevron={false}
              title={t('sites.picker.useTyped', {name})}
              onPress={() => pick({name})}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon="pin" title={t('sites.none.title')} />
        }
        renderItem={({item}) => (
          <SiteRow
            site={item}
            from={here}
            chevron={false}
            onPress={() => pick(item)}
          />
        )}
      />
    </Sheet>
  );
}
