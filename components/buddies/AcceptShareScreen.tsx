import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {startDive} from '../../services/logbook/edits';
import {QueryView, Screen, useWorkspace} from '../generic';
import {DiveEditor} from '../logbook/editor/DiveEditor';
import {openScreen, type ScreenProps} from '../navigation';
import {useOffer} from './useOffers';

export function AcceptShareScreen({
  route: {params},
}: ScreenProps<'AcceptShare'>) {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const query = useOffer(params.id);
  // Held on to, so that an offer that expires meanwhile takes no typing with it.
  const [offer, setOffer] = useState(query.data);
  if (query.data && !offer) {
    setOffer(query.data);
  }
  const title = t('buddies.review.title');
  if (!offer) {
    return (
      <Screen closes title={title}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const {copyId: id, dive, packedProfile} = offer;
  const saved = () => workspace.records.of('dive').get(id);
  return (
    <DiveEditor
      title={title}
      draftKey={`share/${id}`}
      attachment={saved() ? undefined : (packedProfile ?? undefined)}
      open={() =>
        saved() ??
        startDive(workspace, {...dive, id, importSource: 'buddyShare'})
      }
      onSaved={() => openScreen('Dive', {id})}
    />
  );
}
