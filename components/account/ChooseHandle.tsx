import {useTranslation} from 'react-i18next';
import {session} from '../../services/app';
import {attempt} from '../generic';
import {IdentityForm} from './IdentityForm';
import {Welcome} from './Welcome';

export function ChooseHandle() {
  const {t} = useTranslation();
  const signOut = {
    label: t('account.signOut.action'),
    onPress: () => attempt(() => session.signOut()),
  };
  return (
    <Welcome title={t('account.identity.title')} links={[signOut]}>
      <IdentityForm submitLabel={t('account.continue')} />
    </Welcome>
  );
}
