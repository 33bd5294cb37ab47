import {useTranslation} from 'react-i18next';
import {SectionHeading, Stack} from '../generic';
import {PhotoGrid} from './PhotoGrid';
import {UploadStatus} from './UploadStatus';

export function DivePhotos({ids = []}: {ids?: string[]}) {
  const {t} = useTranslation();
  return (
    ids.length > 0 && (
      <Stack gap="sm">
        <SectionHeading title={t('media.photos')} />
        <PhotoGrid ids={ids} />
        <UploadStatus ids={ids} />
      </Stack>
    )
  );
}
