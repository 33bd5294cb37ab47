import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {
  REPORT_REASONS,
  fileReport,
  reportFields,
} from '../../models/api/people';
import {Sheet, Stack, Text, showToast, useWorkspace} from '../generic';
import {ChoiceField, Form, SubmitButton, TextField} from '../generic/form';
import {reporting} from './safety';

const close = () => reporting.setState({target: undefined});

export function ReportSheet() {
  const {t} = useTranslation();
  const {api} = useWorkspace();
  const {target} = useStore(reporting);
  useEffect(() => close, []);
  if (!target) {
    return null;
  }
  return (
    <Sheet title={t(`people.report.title.${target.type}`)} onClose={close}>
      <Form
        schema={reportFields}
        initialValues={{reason: REPORT_REASONS[0], note: ''}}
        onSubmit={async fields => {
          await api.call(fileReport, {...fields, target});
          close();
          showToast(t('people.report.sent'));
        }}>
        <Stack padded>
          <Text variant="small" color="muted">
            {t('people.report.explanation')}
          </Text>
          <ChoiceField
            name="reason"
            label={t('people.report.reason')}
            options={REPORT_REASONS.map(value => ({
              value,
              label: t(`people.report.reasons.${value}`),
            }))}
          />
          <TextField multiline name="note" label={t('people.report.note')} />
          <SubmitButton label={t('people.report.send')} />
        </Stack>
      </Form>
    </Sheet>
  );
}
