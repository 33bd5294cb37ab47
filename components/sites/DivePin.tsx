import {useTranslation} from 'react-i18next';
import type {Dive} from '../../models/dive';
import {positionOf} from '../../models/geo';
import {Button, Stack} from '../generic';
import {useAppNavigation} from '../navigation';
import {PinPreview} from './MapFrame';
import {useSite} from './useCatalogue';

/** Where a dive was: its own mark, or else its site. */
export function DivePin({
  dive,
}: {
  dive: Pick<Dive, 'siteId' | 'siteNameFree' | 'lat' | 'lng'>;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const site = useSite(dive.siteId).data;
  const position = positionOf(dive) ?? positionOf(site);
  return (
    position && (
      <Stack gap="xs">
        <PinPreview
          {...position}
          label={dive.siteNameFree ?? t('sites.detail.title')}
        />
        {site && (
          <Button
            kind="plain"
            icon="pin"
            label={t('sites.openSite')}
            onPress={() => navigation.push('Site', {id: site.id})}
          />
        )}
      </Stack>
    )
  );
}
