import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {formValuesOf, type DiveStart} from '../../../models/diveForm/values';
import {draftsOf, type DiveDraft} from '../../../services/logbook/drafts';
import {
  Button,
  LoadingState,
  Notice,
  RecordsGate,
  Screen,
  useFormat,
  useWorkspace,
} from '../../generic';
import {createFormatters} from '../../generic/formatters';
import {FormatContext} from '../../generic/useFormat';
import {DiveForm, type DiveFormProps} from './DiveForm';

interface Props extends Omit<DiveFormProps, 'opened'> {
  /** Called once the records are loaded, unless a draft is restored. See `startDive`. */
  open(): DiveStart;
}

function OpenedEditor({open, ...props}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const drafts = draftsOf(useWorkspace());
  const [start, setStart] = useState<Partial<DiveDraft> & {opened: DiveStart}>(
    () => drafts.state.getState().drafts?.[props.draftKey] ?? {opened: open()},
  );
  const {opened, values, system = format.system} = start;
  // A draft keeps the units that it was typed in.
  const draftFormat = useMemo(
    () =>
      system === format.system
        ? format
        : createFormatters(format.locale, system, t),
    [format, system, t],
  );
  return (
    <FormatContext value={draftFormat}>
      <DiveForm
        {...props}
        key={values ? 'restored' : 'fresh'}
        opened={opened}
        restored={
          values && {
            ...formValuesOf(
              {id: opened.id, diveNumber: 1, startAt: ''},
              system,
            ),
            ...values,
          }
        }
        notice={
          values && (
            <Notice banner icon="undo" message={t('logbook.draft.restored')}>
              <Button
                kind="plain"
                label={t('logbook.draft.startOver')}
                onPress={() => setStart({opened: open()})}
              />
            </Notice>
          )
        }
      />
    </FormatContext>
  );
}

/** The whole editor screen, for a stored dive or a new one that may be pre-filled. */
export function DiveEditor(props: Props) {
  const draftsLoaded = useStore(
    draftsOf(useWorkspace()).state,
    ({drafts}) => !!drafts,
  );
  return (
    <RecordsGate title={props.title}>
      {draftsLoaded ? (
        <OpenedEditor key={props.draftKey} {...props} />
      ) : (
        <Screen closes title={props.title}>
          <LoadingState />
        </Screen>
      )}
    </RecordsGate>
  );
}
