import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {parseAccountLink} from '../../models/accountLink';
import {rule} from '../../models/problem';
import {requiredText} from '../../models/text';
import {session} from '../../services/app';
import {Form, SubmitButton, TextField} from '../generic/form';
import {setAccountLink} from './links';

const URL_INPUT = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

const serverSchema = z.object({address: requiredText(300)});
const linkSchema = z.object({
  link: z
    .string()
    .refine(parseAccountLink, rule('notOurLink', 'is not one of our links')),
});

export function ServerForm({onDone}: {onDone(): void}) {
  const {t} = useTranslation();
  return (
    <Form
      schema={serverSchema}
      initialValues={{address: session.address}}
      onSubmit={({address}) => session.setAddress(address).then(onDone)}>
      <TextField
        {...URL_INPUT}
        name="address"
        label={t('account.server.address')}
        hint={t('account.server.hint')}
      />
      <SubmitButton label={t('account.continue')} />
    </Form>
  );
}

/** A mailed link opens in the browser, so on a phone the diver can bring it here. */
export function PasteLinkForm({onDone}: {onDone(): void}) {
  const {t} = useTranslation();
  return (
    <Form
      schema={linkSchema}
      initialValues={{link: ''}}
      onSubmit={({link}) => {
        onDone();
        setAccountLink(parseAccountLink(link));
      }}>
      <TextField {...URL_INPUT} name="link" label={t('account.link.label')} />
      <SubmitButton label={t('account.continue')} />
    </Form>
  );
}
