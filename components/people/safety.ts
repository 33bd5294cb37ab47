import {useTranslation} from 'react-i18next';
import {createStore} from 'zustand/vanilla';
import type {Diver} from '../../models/account';
import {setBlock} from '../../models/api/people';
import type {Target} from '../../models/target';
import {confirm, showToast, useWorkspace} from '../generic';
import type {SheetAction} from '../generic/overlays';

/** What the report sheet is open for. */
export const reporting = createStore<{target?: Target}>(() => ({}));

export function useBlocking() {
  const {t} = useTranslation();
  const {api, queries} = useWorkspace();
  const send = async ({id, displayName: name}: Diver, on: boolean) => {
    await api.call(setBlock, {id, on});
    showToast(t(on ? 'people.block.done' : 'people.block.lifted', {name}));
    await queries.invalidateQueries(undefined, {cancelRefetch: false});
  };
  return {
    unblock: (diver: Diver) => send(diver, false),
    async block(diver: Diver) {
      const agreed = await confirm({
        title: t('people.block.question', {name: diver.displayName}),
        message: t('people.block.effect'),
        confirmLabel: t('people.block.confirm'),
        danger: true,
      });
      if (agreed) {
        await send(diver, true);
      }
    },
  };
}

/** Report and Block for any menu; there are none on one's own content. */
export function useSafetyActions() {
  const {t} = useTranslation();
  const {diverId} = useWorkspace();
  const {block} = useBlocking();
  return (target: Target, author?: Diver | null): SheetAction[] => {
    const report: SheetAction = {
      icon: 'flag',
      label: t('people.report.action'),
      onPress: () => reporting.setState({target}),
    };
    if (!author) {
      return [report];
    }
    const label = t('people.block.action', {name: author.displayName});
    return author.id === diverId
      ? []
      : [
          report,
          {icon: 'block', label, danger: true, onPress: () => block(author)},
        ];
  };
}
