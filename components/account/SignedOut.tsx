import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform} from 'react-native';
import type {Account} from '../../models/account';
import type {AccountLink} from '../../models/accountLink';
import {CAN_CHOOSE_SERVER} from '../../platform/serverAddress';
import {session} from '../../services/app';
import {Notice} from '../generic';
import {PasteLinkForm, ServerForm} from './AddressForms';
import {setAccountLink} from './links';
import {RequestResetForm} from './PasswordReset';
import {SignInForm} from './SignInForm';
import {SignUpForm} from './SignUpForm';
import {Welcome} from './Welcome';

type Step = 'signIn' | 'signUp' | 'reset' | 'server' | 'paste';

export function SignedOut({
  link,
  expired,
}: {
  link?: AccountLink;
  expired?: Account;
}) {
  const {t} = useTranslation();
  const invitation = link?.kind === 'join' ? link : undefined;
  const firstStep = invitation ? 'signUp' : 'signIn';
  const [step, setStep] = useState<Step>(
    session.address ? firstStep : 'server',
  );
  const [email, setEmail] = useState(expired?.email ?? invitation?.email ?? '');
  const to = (next: Step, label: string) => ({
    label,
    onPress: () => setStep(next),
  });
  const back = !!session.address && to('signIn', t('account.signIn.back'));
  const paste = CAN_CHOOSE_SERVER && to('paste', t('account.link.paste'));

  useEffect(() => {
    if (Platform.OS === 'android' && step !== 'signIn' && session.address) {
      return BackHandler.addEventListener('hardwareBackPress', () => {
        setStep('signIn');
        return true;
      }).remove;
    }
  }, [step]);

  switch (step) {
    case 'server':
      return (
        <Welcome title={t('account.server.title')} links={[back]}>
          <ServerForm
            onDone={() => {
              setStep(firstStep);
              // A link that came before the server was known can now be followed.
              setAccountLink(link && {...link});
            }}
          />
        </Welcome>
      );
    case 'paste':
      return (
        <Welcome title={t('account.link.paste')} links={[back]}>
          <PasteLinkForm onDone={() => setStep(firstStep)} />
        </Welcome>
      );
    case 'reset':
      return (
        <Welcome title={t('account.reset.title')} links={[paste, back]}>
          <RequestResetForm email={email} />
        </Welcome>
      );
    case 'signUp':
      return (
        <Welcome
          title={t('account.signUp.title')}
          links={[to('signIn', t('account.signUp.have')), paste]}>
          <SignUpForm invitation={invitation} />
        </Welcome>
      );
    case 'signIn':
      return (
        <Welcome
          links={[
            to('signUp', t('account.signIn.create')),
            CAN_CHOOSE_SERVER &&
              to(
                'server',
                t('account.server.current', {address: session.address}),
              ),
          ]}>
          {expired && (
            <Notice tone="warning" message={t('account.signIn.expired')} />
          )}
          {link?.kind === 'confirm-email' && (
            <Notice message={t('account.signIn.toConfirm')} />
          )}
          <SignInForm
            email={email}
            onForgot={typed => {
              setEmail(typed);
              setStep('reset');
            }}
          />
        </Welcome>
      );
  }
}
