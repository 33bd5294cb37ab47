import {useTranslation} from 'react-i18next';
import {WORLDWIDE, type Conversation} from '../../../models/chat';
import {useCountryName} from '../../generic';

export function useRoomName() {
  const {t} = useTranslation();
  const countryName = useCountryName();
  return (key: string) =>
    key === WORLDWIDE ? t('chat.rooms.worldwide') : countryName(key);
}

export function useConversationName() {
  const {t} = useTranslation();
  const roomName = useRoomName();
  return ({kind, name, peer, page, asPage}: Conversation) => {
    if (name !== null) {
      return kind === 'room' ? roomName(name) : name;
    }
    const diver = peer?.displayName ?? t('chat.inbox.deletedAccount');
    if (!page) {
      return diver;
    }
    return asPage
      ? t('chat.inbox.viaPage', {diver, page: page.name})
      : page.name;
  };
}
