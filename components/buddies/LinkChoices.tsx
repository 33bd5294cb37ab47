import {useTranslation} from 'react-i18next';
import type {BuddyLink} from '../../models/api/buddies';
import {Icon, ListRow} from '../generic';
import {DiverRow} from '../people/DiverRow';

const toggled = (ids: string[], id: string) =>
  ids.includes(id) ? ids.filter(each => each !== id) : [...ids, id];

/** Makes a row the checkbox of one id. */
export const choiceOf = (
  id: string,
  chosen: string[],
  onChange: Props['onChange'],
) => ({
  checked: chosen.includes(id),
  trailing: !chosen.includes(id) && <Icon name="add" color="muted" />,
  onPress: () => onChange(toggled(chosen, id)),
});

interface Props {
  links: BuddyLink[];
  chosen: string[];
  onChange(chosen: string[]): void;
}

/** Buddies and invitees as checkboxes. */
export function LinkChoices({links, chosen, onChange}: Props) {
  const {t} = useTranslation();
  return links.map(({id, diver, inviteEmail}) => {
    const choice = choiceOf(id, chosen, onChange);
    return diver ? (
      <DiverRow key={id} diver={diver} {...choice} />
    ) : (
      <ListRow
        key={id}
        icon="mail"
        title={inviteEmail ?? ''}
        subtitle={t('buddies.invite.pending')}
        {...choice}
      />
    );
  });
}
