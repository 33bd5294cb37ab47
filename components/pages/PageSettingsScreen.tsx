import {useTranslation} from 'react-i18next';
import {deletePage, removePageManager, type Page} from '../../models/api/pages';
import {
  EmptyState,
  ListRow,
  OfflineBanner,
  QueryView,
  Screen,
  attempt,
  confirm,
  useWorkspace,
} from '../generic';
import {useAppNavigation, type ScreenProps} from '../navigation';
import {PageStaff} from './PageStaff';
import {usePage, usePageChange} from './usePage';

function Settings({page}: {page: Page}) {
  const {t} = useTranslation();
  const {diverId} = useWorkspace();
  const navigation = useAppNavigation();
  const change = usePageChange();
  const {id, name} = page;
  const exit = page.role === 'owner' ? 'delete' : 'leave';

  async function askAndExit() {
    const agreed = await confirm({
      title: t(`pages.${exit}.question`, {name}),
      message: t(`pages.${exit}.effect`),
      confirmLabel: t(`pages.${exit}.confirm`),
      danger: true,
    });
    if (agreed) {
      await (exit === 'delete'
        ? change(deletePage, {id})
        : change(removePageManager, {id, diverId}));
      // A deleted page's own screen lies below this one.
      navigation.pop(exit === 'delete' ? 2 : 1);
    }
  }

  if (!page.role) {
    return <EmptyState icon="lock" title={t('pages.notStaff')} />;
  }
  return (
    <>
      <ListRow
        icon="edit"
        title={t('pages.edit')}
        onPress={() => navigation.push('PageEditor', {id})}
      />
      <PageStaff page={page} />
      <ListRow
        danger
        chevron={false}
        icon={exit === 'delete' ? 'delete' : 'signOut'}
        title={t(`pages.${exit}.action`)}
        onPress={() => attempt(askAndExit)}
      />
    </>
  );
}

export function PageSettingsScreen({route}: ScreenProps<'PageSettings'>) {
  const {t} = useTranslation();
  const query = usePage(route.params.id);
  return (
    <Screen
      scroll
      title={t('pages.settings')}
      subtitle={query.data?.name}
      top={<OfflineBanner message={t('pages.offline')} />}>
      <QueryView query={query}>{page => <Settings page={page} />}</QueryView>
    </Screen>
  );
}
