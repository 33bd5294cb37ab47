import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import type {Diver} from '../../models/account';
import {foldText} from '../../models/text';
import {hairline, themedStyles} from '../../stylesheets';
import {Avatar, ListRow, useDebounced, useWorkspace} from '../generic';

const MAX_SUGGESTIONS = 6;

export interface MentionSources {
  /** Suggested first, also offline: those who are already in the talk. */
  people?: Diver[];
  /** Looks further on the server. */
  findPeople?(query: string): Promise<Diver[]>;
}

interface Props extends MentionSources {
  scope: string;
  typed: string;
  onPick(diver: Diver): void;
}

export function MentionSuggestions(props: Props) {
  const {scope, typed, people = [], findPeople, onPick} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const {diverId} = useWorkspace();
  const query = useDebounced(typed);
  const {data: found = []} = useQuery({
    queryKey: ['mentions', scope, query],
    queryFn: () => findPeople?.(query) ?? [],
    placeholderData: keepPreviousData,
    persister: undefined,
  });
  const byId = new Map([...people, ...found].map(each => [each.id, each]));
  const matches = [...byId.values()].filter(
    ({id, handle, displayName}) =>
      id !== diverId &&
      foldText(`${handle} ${displayName}`).includes(foldText(typed)),
  );
  if (matches.length === 0) {
    return null;
  }
  return (
    <ScrollView
      role="group"
      aria-label={t('chat.compose.suggestions')}
      keyboardShouldPersistTaps="always"
      style={styles.list}>
      {matches.slice(0, MAX_SUGGESTIONS).map(diver => (
        <ListRow
          key={diver.id}
          title={diver.displayName}
          subtitle={`@${diver.handle}`}
          leading={
            <Avatar
              name={diver.displayName}
              mediaId={diver.avatarMediaId}
              size={32}
            />
          }
          chevron={false}
          onPress={() => onPick(diver)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(({colors}) => ({
  list: {
    maxHeight: 150,
    borderBottomWidth: hairline,
    borderColor: colors.divider,
  },
}));
