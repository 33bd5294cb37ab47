import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AccountLink} from '../../models/accountLink';
import {getServerInfo, signUp} from '../../models/api/accounts';
import {session} from '../../services/app';
import {Notice, Stack, Text} from '../generic';
import {Form, PasswordField, SubmitButton} from '../generic/form';
import {EmailField} from './EmailField';

function CommunityRules() {
  const {t} = useTranslation();
  const [contact, setContact] = useState<string | null>(null);
  useEffect(() => {
    // Offline the rules show without it, and signing up says what is wrong.
    session.api.call(getServerInfo, {}).then(
      info => setContact(info.operatorContact),
      () => undefined,
    );
  }, []);
  return (
    <Stack gap="xs">
      <Text variant="label">{t('account.signUp.rulesTitle')}</Text>
      <Text variant="small" color="muted">
        {t('account.signUp.rules')}
      </Text>
      {!!contact && (
        <Text selectable variant="small" color="muted">
          {t('account.signUp.contact', {contact})}
        </Text>
      )}
    </Stack>
  );
}

export function SignUpForm({invitation}: {invitation?: AccountLink}) {
  const {t} = useTranslation();
  return (
    <Form
      schema={signUp.input}
      initialValues={{email: invitation?.email ?? '', password: ''}}
      onSubmit={input =>
        session.signUp({
          ...input,
          emailToken:
            input.email === invitation?.email ? invitation.token : undefined,
        })
      }>
      {({submitForm}) => (
        <>
          {invitation && (
            <Notice icon="people" message={t('account.signUp.invited')} />
          )}
          <EmailField />
          <PasswordField
            name="password"
            label={t('account.password')}
            hint={t('account.passwordHint')}
            autoComplete="new-password"
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
          <CommunityRules />
          <SubmitButton label={t('account.signUp.submit')} />
        </>
      )}
    </Form>
  );
}
