import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Dive} from '../../../models/dive';
import {anotherLike} from '../../../models/diveForm/values';
import {NEW_DIVE_DRAFT} from '../../../services/logbook/drafts';
import {startDive} from '../../../services/logbook/edits';
import {useDefaultBuddies} from '../../buddies/useBuddies';
import {LoadingState, Screen, useRecord, useWorkspace} from '../../generic';
import {
  openScreen,
  useAppNavigation,
  type ScreenParams,
  type ScreenProps,
} from '../../navigation';
import {MissingDive} from '../detail/DiveScreen';
import {DiveEditor} from './DiveEditor';

function NewDive({
  likeId,
  siteId,
  siteName,
}: NonNullable<ScreenParams['DiveEditor']>) {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const like = useRecord('dive', likeId);
  const origin = likeId ?? siteId;
  const buddies = useDefaultBuddies();
  if (!buddies) {
    return (
      <Screen closes title={t('logbook.editor.newTitle')}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <DiveEditor
      title={t('logbook.editor.newTitle')}
      draftKey={origin ? `${NEW_DIVE_DRAFT}/${origin}` : NEW_DIVE_DRAFT}
      open={() =>
        startDive(
          workspace,
          like
            ? anotherLike(like)
            : {...buddies, siteId, siteNameFree: siteName},
        )
      }
      onSaved={({id}) => openScreen('Dive', {id})}
    />
  );
}

function ExistingDive({id}: {id: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const current = useRecord('dive', id);
  // If another device deletes the dive meanwhile, saving brings it back.
  const [latest, setLatest] = useState<Dive>();
  if (current && current !== latest) {
    setLatest(current);
  }
  return latest ? (
    <DiveEditor
      title={t('logbook.editor.editTitle')}
      draftKey={id}
      open={() => latest}
      onSaved={() => navigation.goBack()}
    />
  ) : (
    <MissingDive />
  );
}

export function DiveEditorScreen({
  route: {params = {}},
}: ScreenProps<'DiveEditor'>) {
  return params.id ? <ExistingDive id={params.id} /> : <NewDive {...params} />;
}
