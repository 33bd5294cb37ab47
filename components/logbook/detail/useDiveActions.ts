import {useTranslation} from 'react-i18next';
import type {Dive} from '../../../models/dive';
import {confirm, showToast, useWorkspace} from '../../generic';
import type {SheetAction} from '../../generic/overlays';
import {useAppNavigation} from '../../navigation';
import {usePublishAction} from '../../pages/usePublishAction';

/** The menu of one of the diver's own dives. */
export function useDiveActions(dive: Dive): SheetAction[] {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dives = useWorkspace().records.of('dive');
  const {id, diveNumber: number} = dive;
  const publish = usePublishAction(dive);

  const remove = async () => {
    const agreed = await confirm({
      title: t('logbook.detail.deleteTitle', {number}),
      message: t('logbook.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) {
      await dives.remove(id);
      navigation.goBack();
      showToast(t('logbook.detail.deleted', {number}), {
        label: t('common.undo'),
        onPress: () => dives.restore(id),
      });
    }
  };

  return [
    {
      icon: 'people',
      label: t('buddies.share.action'),
      onPress: () => navigation.push('ShareDive', {diveId: id}),
    },
    {
      icon: 'feed',
      label: t('feed.postDive'),
      onPress: () => navigation.push('Compose', {diveId: id}),
    },
    {
      icon: 'chat',
      label: t('comments.dive.send'),
      onPress: () => navigation.push('SendDive', {diveId: id}),
    },
    ...publish,
    {
      icon: 'copy',
      label: t('logbook.detail.another'),
      onPress: () => navigation.navigate('DiveEditor', {likeId: id}),
    },
    {
      icon: 'file',
      label: t('transfer.export.oneDive'),
      onPress: () => navigation.push('Export', {diveId: id}),
    },
    {
      icon: 'delete',
      label: t('logbook.detail.delete'),
      danger: true,
      onPress: remove,
    },
  ];
}
