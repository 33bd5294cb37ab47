import {FormikProvider, useFormik} from 'formik';
import {useEffect, useRef, type ComponentRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import type {Dive} from '../../../models/dive';
import {readDiveForm} from '../../../models/diveForm/read';
import {
  formValuesOf,
  type DiveFormValues,
  type DiveStart,
} from '../../../models/diveForm/values';
import {reportFault} from '../../../platform/crashReports';
import {draftsOf} from '../../../services/logbook/drafts';
import {hairline, themedStyles} from '../../../stylesheets';
import {
  Notice,
  Screen,
  Stack,
  describeError,
  useFormat,
  useWorkspace,
} from '../../generic';
import {SubmitButton, formErrors, useDiscardGuard} from '../../generic/form';
import {EditorSections} from './EditorSections';

export interface DiveFormProps {
  opened: DiveStart;
  draftKey: string;
  title: string;
  /** The packed samples, when `opened` names a profile that is not stored yet. */
  attachment?: string;
  /** Runs once the dive is in the logbook; it must leave the editor. */
  onSaved(dive: Dive): unknown;
}

/** The fields at the top, which a refused save scrolls back to. */
const ESSENTIALS = [
  'siteNameFree',
  'maxDepthM',
  'durationMin',
  'date',
  'time',
  'avgDepthM',
  'diveNumber',
];

const isStoredVersion = (dive: DiveStart): dive is Dive =>
  dive.updatedAt !== undefined;

export function DiveForm(
  props: DiveFormProps & {restored?: DiveFormValues; notice?: ReactNode},
) {
  const {opened, draftKey, restored} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const {system} = useFormat();
  const workspace = useWorkspace();
  const drafts = draftsOf(workspace);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const closed = useRef(false);
  const dives = workspace.records.of('dive');
  const basis =
    workspace.records.byId.has(opened.id) && isStoredVersion(opened)
      ? opened
      : undefined;

  const dropDraft = () => {
    closed.current = true;
    drafts.keep(draftKey).catch(reportFault);
  };

  const form = useFormik<DiveFormValues>({
    initialValues: restored ?? formValuesOf(opened, system),
    validateOnBlur: false,
    validate: values =>
      formErrors(readDiveForm(values, opened, system).problems ?? {}),
    async onSubmit(values, {setStatus}) {
      const {dive} = readDiveForm(values, opened, system);
      try {
        if (dive) {
          await dives.save(dive, {basis, attachment: props.attachment});
          dropDraft();
          await props.onSaved(dive);
        }
      } catch (error) {
        setStatus(describeError(error));
      }
    },
  });

  const {values, dirty, submitCount, isValid, isSubmitting} = form;
  const changed = dirty || restored !== undefined;
  useEffect(() => {
    if (!closed.current) {
      drafts
        .keep(draftKey, changed ? {opened, values, system} : undefined)
        .catch(reportFault);
    }
  }, [drafts, draftKey, changed, opened, values, system]);

  const save = async () => {
    await form.submitForm();
    if (
      ESSENTIALS.some(
        field => readDiveForm(values, opened, system).problems?.[field],
      )
    ) {
      scroller.current?.scrollTo({y: 0});
    }
  };
  useDiscardGuard(changed && !isSubmitting, dropDraft);

  return (
    <FormikProvider value={form}>
      <Screen
        scroll
        closes
        scrollRef={scroller}
        title={props.title}
        footer={
          <Stack gap="sm" style={styles.footer}>
            {submitCount > 0 && !isValid && (
              <Notice tone="danger" message={t('common.fixFields')} />
            )}
            <SubmitButton onPress={save} />
          </Stack>
        }>
        {props.notice}
        <EditorSections isNew={!basis} />
      </Screen>
    </FormikProvider>
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: hairline,
    borderColor: colors.divider,
  },
}));
