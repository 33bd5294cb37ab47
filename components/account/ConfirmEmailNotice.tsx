import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {resendConfirmation} from '../../models/api/accounts';
import {CAN_CHOOSE_SERVER} from '../../platform/serverAddress';
import {session} from '../../services/app';
import {
  Button,
  Notice,
  Sheet,
  Stack,
  attempt,
  showToast,
  useAccount,
  useWorkspace,
} from '../generic';
import {PasteLinkForm} from './AddressForms';

// The link may have been opened on another device meanwhile.
const lookAgain = () => void session.refreshAccount().catch(() => undefined);

export function ConfirmEmailNotice() {
  const {t} = useTranslation();
  const {api} = useWorkspace();
  const {email} = useAccount();
  const [pasting, setPasting] = useState(false);
  useFocusEffect(useCallback(() => lookAgain(), []));

  const resend = async () => {
    await api.call(resendConfirmation, {});
    showToast(t('account.confirm.sent'));
  };
  return (
    <>
      <Notice
        icon="mail"
        title={t('account.confirm.title')}
        message={t('account.confirm.message', {email})}>
        {CAN_CHOOSE_SERVER && (
          <Button
            kind="plain"
            label={t('account.link.pasteShort')}
            onPress={() => setPasting(true)}
          />
        )}
        <Button
          kind="plain"
          label={t('account.confirm.resend')}
          onPress={() => attempt(resend)}
        />
      </Notice>
      <Sheet
        visible={pasting}
        title={t('account.link.paste')}
        onClose={() => setPasting(false)}>
        <Stack padded>
          <PasteLinkForm onDone={() => setPasting(false)} />
        </Stack>
      </Sheet>
    </>
  );
}
