import {useTranslation} from 'react-i18next';
import {COMMUNITY_SOURCE, STARTER_SOURCE, type Site} from '../../models/site';
import {
  LabelValue,
  Notice,
  Stack,
  Text,
  ValueGrid,
  useCountryName,
  useFormat,
} from '../generic';
import {PinPreview} from './MapFrame';

function useDepthRange({minDepthM, maxDepthM}: Site) {
  const {t} = useTranslation();
  const {depth} = useFormat();
  if (minDepthM !== null && maxDepthM !== null) {
    return `${depth(minDepthM)} – ${depth(maxDepthM)}`;
  }
  if (maxDepthM !== null) {
    return t('sites.detail.downTo', {depth: depth(maxDepthM)});
  }
  return minDepthM === null
    ? t('sites.detail.depthUnknown')
    : t('sites.detail.from', {depth: depth(minDepthM)});
}

export function SiteFacts({site}: {site: Site}) {
  const {t} = useTranslation();
  const format = useFormat();
  const position = (
    <>
      <Text selectable>{format.coordinates(site.lat, site.lng)}</Text>
      {site.approximate && (
        <Text variant="small" color="muted">
          {t('sites.detail.approximate')}
        </Text>
      )}
    </>
  );
  return (
    <Stack padded gap="lg">
      <Stack gap="xs">
        <Text variant="heading">{site.name}</Text>
        <Text color="muted">{useCountryName()(site.country)}</Text>
      </Stack>
      {site.evidence === 'feature' && (
        <Notice tone="warning" message={t('sites.detail.feature')} />
      )}
      {site.evidence === 'surveySite' && (
        <Notice message={t('sites.detail.surveySite')} />
      )}
      <PinPreview lat={site.lat} lng={site.lng} label={site.name} />
      <ValueGrid>
        <LabelValue
          label={t('sites.fields.type')}
          value={t(`sites.types.${site.type}`)}
        />
        <LabelValue
          label={t('sites.fields.depth')}
          value={useDepthRange(site)}
        />
        <LabelValue
          wide
          label={t('sites.fields.coordinates')}
          value={position}
        />
        <LabelValue
          wide
          label={t('sites.fields.description')}
          value={site.description}
        />
      </ValueGrid>
    </Stack>
  );
}

export function SiteCredit({site: {source, credit, licence}}: {site: Site}) {
  const {t} = useTranslation();
  const isOurs = source === COMMUNITY_SOURCE || source === STARTER_SOURCE;
  return (
    <Stack padded gap="xs">
      <Text variant="caption" color="muted" selectable>
        {isOurs
          ? t(`sites.sources.${source}`)
          : t(licence ? 'sites.sources.licensed' : 'sites.sources.plain', {
              credit,
              licence,
            })}
      </Text>
      <Text variant="caption" color="muted">
        {t('sites.detail.notForNavigation')}
      </Text>
    </Stack>
  );
}
