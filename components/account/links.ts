import {useEffect} from 'react';
import {Linking} from 'react-native';
import {useStore} from 'zustand';
import {createStore} from 'zustand/vanilla';
import {parseAccountLink, type AccountLink} from '../../models/accountLink';
import {acceptInvitations} from '../../models/api/buddies';
import {session} from '../../services/app';
import type {SessionState} from '../../services/session';
import {i18next} from '../../translation';
import {attempt, showToast} from '../generic';

const pending = createStore<{link?: AccountLink}>(() => ({}));

export const setAccountLink = (link?: AccountLink) => pending.setState({link});

function open(url: string | null | undefined) {
  const link = parseAccountLink(url ?? '');
  if (link) {
    setAccountLink(link);
  }
}

/** The mailed link that waits to be acted on. It confirms an address by itself. */
export function useAccountLink(state: SessionState) {
  const {link} = useStore(pending);
  const account = 'account' in state ? state.account : undefined;

  useEffect(() => {
    void Linking.getInitialURL().then(open);
    const listener = Linking.addEventListener('url', ({url}) => open(url));
    return () => listener.remove();
  }, []);

  useEffect(() => {
    if (!link || !account || link.kind === 'reset-password') {
      return;
    }
    setAccountLink(undefined);
    const isForThisAccount =
      link.kind === 'confirm-email' || link.email === account.email;
    if (isForThisAccount && !account.emailConfirmed) {
      attempt(async () => {
        await session.confirmEmail(link.token);
        showToast(i18next.t('account.confirm.done'));
      });
    } else if (isForThisAccount && link.kind === 'join' && account.profile) {
      attempt(async () => {
        await session.api.call(acceptInvitations, {token: link.token});
        showToast(i18next.t('buddies.invite.accepted'));
      });
    }
  }, [link, account]);

  return link;
}
