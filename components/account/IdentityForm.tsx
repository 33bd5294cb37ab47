import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  handleSchema,
  profileInputSchema,
  type Diver,
} from '../../models/account';
import {checkHandle} from '../../models/api/accounts';
import {session} from '../../services/app';
import {useDebounced} from '../generic';
import {Form, SubmitButton, TextField, useFormField} from '../generic/form';

/** Says whether the handle is free while it is typed. Saving has the last word. */
function HandleField({own}: {own?: string}) {
  const {t} = useTranslation();
  const handle = handleSchema.safeParse(useFormField('handle').value).data;
  const settled = useDebounced(handle);
  const [answer, setAnswer] = useState<{handle: string; available: boolean}>();

  useEffect(() => {
    if (settled && settled !== own) {
      session.api.call(checkHandle, {handle: settled}).then(
        ({available}) => setAnswer({handle: settled, available}),
        () => undefined,
      );
    }
  }, [settled, own]);

  const verdict =
    answer && answer.handle === handle
      ? t(
          answer.available
            ? 'account.identity.handleFree'
            : 'problems.handleTaken',
          {handle},
        )
      : undefined;
  return (
    <TextField
      name="handle"
      label={t('account.identity.handle')}
      hint={verdict ?? t('account.identity.handleHint')}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

interface Props {
  profile?: Diver;
  submitLabel: string;
  onSaved?(): void;
  children?: ReactNode;
}

export function IdentityForm({profile, submitLabel, onSaved, children}: Props) {
  const {t} = useTranslation();
  return (
    <Form
      schema={profileInputSchema}
      initialValues={{
        displayName: profile?.displayName ?? '',
        handle: profile?.handle ?? '',
      }}
      onSubmit={input => session.saveProfile(input).then(onSaved)}>
      <TextField
        name="displayName"
        label={t('account.identity.displayName')}
        autoComplete="name"
      />
      <HandleField own={profile?.handle} />
      <SubmitButton label={submitLabel} />
      {children}
    </Form>
  );
}
