import {useTranslation} from 'react-i18next';
import {distanceM, type Position} from '../../models/geo';
import type {Site} from '../../models/site';
import {ListRow, Text, useCountryName, useFormat} from '../generic';

interface Props {
  site: Site;
  /** Shows the distance from here. */
  from?: Position;
  chevron?: boolean;
  onPress(): void;
}

export function SiteRow({site, from, ...row}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const facts = [
    t(`sites.types.${site.type}`),
    useCountryName()(site.country),
    site.maxDepthM !== null && format.depth(site.maxDepthM),
    site.evidence === 'feature' && t('sites.charted'),
  ];
  return (
    <ListRow
      {...row}
      title={site.name}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={
        from && (
          <Text variant="small" color="muted">
            {format.distance(distanceM(from, site))}
          </Text>
        )
      }
    />
  );
}
