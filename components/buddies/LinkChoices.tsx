import {useTranslation} from 'react-i18next';
import type {BuddyLink} from '../../models/api/buddies';
import {ListRow} from '../generic';
import {DiverRow} from '../people/DiverRow';

export const toggled = (ids: string[], id: string) =>
  ids.includes(id) ? ids.filter(each => each !== id) : [...ids, id];

interface Props {
  links: BuddyLink[];
  chosen: string[];
  onChange(chosen: string[]): void;
}

/** Buddies and invitees as checkboxes. */
export function LinkChoices({links, chosen, onChange}: Props) {
  const {t} = useTranslation();
  return links.map(({id, diver, inviteEmail}) => {
    const choice = {
      checked: chosen.includes(id),
      onPress: () => onChange(toggled(chosen, id)),
    };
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
