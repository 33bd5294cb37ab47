import {useTranslation} from 'react-i18next';
import {Screen, useAccount} from '../generic';
import {DiscardGuard} from '../generic/form';
import {useAppNavigation} from '../navigation';
import {IdentityForm} from './IdentityForm';

export function EditProfileScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {profile} = useAccount();
  return (
    <Screen scroll padded title={t('account.identity.editTitle')}>
      <IdentityForm
        profile={profile}
        submitLabel={t('common.save')}
        onSaved={navigation.goBack}>
        <DiscardGuard />
      </IdentityForm>
    </Screen>
  );
}
