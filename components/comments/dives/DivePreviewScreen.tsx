import {useTranslation} from 'react-i18next';
import type {Dive} from '../../../models/dive';
import {showDive} from '../../../models/dive/shown';
import {Notice, Screen, useAccount, useRecord} from '../../generic';
import {MissingDive} from '../../logbook/detail/DiveScreen';
import {useSamples} from '../../logbook/useSamples';
import type {ScreenProps} from '../../navigation';
import {ShownDiveBody} from './ShownDiveBody';

function Preview({dive}: {dive: Dive}) {
  const {t} = useTranslation();
  const owner = useAccount().profile;
  const samples = useSamples(dive).data;
  return (
    <Screen
      scroll
      title={t('comments.visibility.previewTitle')}
      top={
        <Notice
          banner
          icon="eye"
          message={t('comments.visibility.previewNotice')}
        />
      }>
      <ShownDiveBody dive={showDive(dive)} owner={owner} samples={samples} />
    </Screen>
  );
}

export function DivePreviewScreen({route}: ScreenProps<'DivePreview'>) {
  const dive = useRecord('dive', route.params.id);
  return dive ? <Preview dive={dive} /> : <MissingDive />;
}
