import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {typedNumber} from '../../../models/decimal';
import {diveFields} from '../../../models/dive';
import {renumberDives} from '../../../services/logbook/edits';
import {Sheet, Stack, Text, showToast, useWorkspace} from '../../generic';
import {Form, NumberField, SubmitButton} from '../../generic/form';

const schema = z.object({first: typedNumber(diveFields.shape.diveNumber)});

export function RenumberSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const workspace = useWorkspace();

  const renumber = async ({first}: {first: number}) => {
    const {count, undo} = await renumberDives(workspace, first);
    onClose();
    if (count === 0) {
      showToast(t('logbook.renumber.unchanged'));
    } else {
      showToast(t('logbook.renumber.done', {count}), {
        label: t('common.undo'),
        onPress: undo,
      });
    }
  };

  return (
    <Sheet title={t('logbook.renumber.title')} onClose={onClose}>
      <Stack padded gap="lg">
        <Text color="muted">{t('logbook.renumber.message')}</Text>
        <Form schema={schema} initialValues={{first: '1'}} onSubmit={renumber}>
          <NumberField
            name="first"
            label={t('logbook.renumber.first')}
            hint={t('logbook.renumber.hint')}
            keyboardType="number-pad"
          />
          <SubmitButton label={t('logbook.renumber.submit')} />
        </Form>
      </Stack>
    </Sheet>
  );
}
