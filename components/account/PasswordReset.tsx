import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {requestPasswordReset, resetPassword} from '../../models/api/accounts';
import {session} from '../../services/app';
import {Notice} from '../generic';
import {Form, PasswordField, SubmitButton} from '../generic/form';
import {EmailField} from './EmailField';
import {setAccountLink} from './links';
import {Welcome} from './Welcome';

export function RequestResetForm({email}: {email: string}) {
  const {t} = useTranslation();
  const [sentTo, setSentTo] = useState<string>();
  if (sentTo) {
    return (
      <Notice
        tone="success"
        icon="mail"
        message={t('account.reset.sent', {email: sentTo})}
      />
    );
  }
  return (
    <Form
      schema={requestPasswordReset.input}
      initialValues={{email}}
      onSubmit={async input => {
        await session.api.call(requestPasswordReset, input);
        setSentTo(input.email);
      }}>
      <EmailField />
      <SubmitButton label={t('account.reset.send')} />
    </Form>
  );
}

export function NewPassword({token}: {token: string}) {
  const {t} = useTranslation();
  const leave = () => setAccountLink(undefined);
  return (
    <Welcome
      title={t('account.reset.newTitle')}
      links={[{label: t('common.cancel'), onPress: leave}]}>
      <Form
        schema={resetPassword.input.omit({token: true})}
        initialValues={{password: ''}}
        onSubmit={({password}) =>
          session.resetPassword({token, password}).then(leave)
        }>
        <PasswordField
          name="password"
          label={t('account.reset.newPassword')}
          hint={t('account.passwordHint')}
          autoComplete="new-password"
        />
        <SubmitButton label={t('account.reset.submit')} />
      </Form>
    </Welcome>
  );
}
