import {useTranslation} from 'react-i18next';
import {inviteBuddy} from '../../models/api/buddies';
import {Sheet, Stack, showToast} from '../generic';
import {Form, SubmitButton, TextField} from '../generic/form';
import {useBuddyChange} from './useBuddies';

export function useInvite() {
  const {t} = useTranslation();
  const change = useBuddyChange();
  return async (email: string) => {
    await change(inviteBuddy, {email});
    showToast(t('buddies.invite.sent', {email}));
  };
}

export function InviteSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const invite = useInvite();
  return (
    <Sheet title={t('buddies.invite.action')} onClose={onClose}>
      <Form
        schema={inviteBuddy.input}
        initialValues={{email: ''}}
        onSubmit={({email}) => invite(email).then(onClose)}>
        <Stack padded>
          <TextField
            name="email"
            label={t('buddies.invite.email')}
            hint={t('buddies.invite.hint')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <SubmitButton label={t('buddies.invite.send')} />
        </Stack>
      </Form>
    </Sheet>
  );
}
