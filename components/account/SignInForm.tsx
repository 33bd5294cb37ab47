import {useTranslation} from 'react-i18next';
import {signIn} from '../../models/api/accounts';
import {session} from '../../services/app';
import {Button} from '../generic';
import {Form, PasswordField, SubmitButton} from '../generic/form';
import {EmailField} from './EmailField';

export function SignInForm({
  email,
  onForgot,
}: {
  email: string;
  onForgot(email: string): void;
}) {
  const {t} = useTranslation();
  return (
    <Form
      schema={signIn.input}
      initialValues={{email, password: ''}}
      onSubmit={input => session.signIn(input)}>
      {({values, submitForm}) => (
        <>
          <EmailField />
          <PasswordField
            name="password"
            label={t('account.password')}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
          <SubmitButton label={t('account.signIn.title')} />
          <Button
            kind="plain"
            label={t('account.signIn.forgot')}
            onPress={() => onForgot(values.email)}
          />
        </>
      )}
    </Form>
  );
}
