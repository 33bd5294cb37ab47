import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  listMyPages,
  publishDive,
  type ListedPage,
} from '../../models/api/pages';
import type {Dive} from '../../models/dive';
import {endpointQuery} from '../../services/queries';
import {ensureVisibility} from '../comments/dives/ensureVisibility';
import {showActions, showToast, useWorkspace} from '../generic';
import type {SheetAction} from '../generic/overlays';
import {usePageChange} from './usePage';

/** "Publish to a page" for a dive's menu; none for a diver who runs no page. */
export function usePublishAction(dive: Dive): SheetAction[] {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const change = usePageChange();
  const mine = useQuery(endpointQuery(workspace.api, listMyPages, {}));
  const pages = mine.data?.pages.filter(page => page.role) ?? [];
  const label = t('pages.dives.publish');

  const publishTo = ({id, name}: ListedPage): SheetAction => ({
    icon: 'shop',
    label: name,
    async onPress() {
      if (await ensureVisibility(workspace, dive, 'public')) {
        await change(publishDive, {id, diveId: dive.id});
        showToast(t('pages.dives.published', {name}));
      }
    },
  });
  return pages.length > 0
    ? [
        {
          icon: 'shop',
          label,
          onPress: () => showActions(pages.map(publishTo), label),
        },
      ]
    : [];
}
