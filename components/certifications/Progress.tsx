import {useTranslation} from 'react-i18next';
import type {Certification} from '../../models/certification';
import {divesSince} from '../../models/certification/achievements';
import {ladderProgress} from '../../models/certification/ladders';
import {
  Card,
  LabelValue,
  ProgressBar,
  SectionHeading,
  Stack,
  Text,
  ValueGrid,
  useFormat,
  useRecords,
} from '../generic';
import {useCardName} from './useCards';

function TypicalDives(props: {logged: number; typical: number}) {
  const {t} = useTranslation();
  const share = props.logged / props.typical;
  const label = t(
    `certifications.progress.${share < 1 ? 'typical' : 'typicalReached'}`,
    {...props},
  );
  return (
    <>
      <ProgressBar value={share} label={label} />
      <Text variant="small" color="muted">
        {label}
      </Text>
    </>
  );
}

/** The next level at each agency whose ladder the diver is on. */
export function Progress({cards}: {cards: Certification[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const cardName = useCardName();
  const dives = useRecords('dive');
  const ladders = ladderProgress(cards);
  if (ladders.length === 0) {
    return null;
  }
  return (
    <Stack padded>
      <SectionHeading title={t('certifications.progress.title')} />
      {ladders.map(({card, next}) => (
        <Card key={card.id} gap="md">
          <Text variant="label" color="muted">
            {cardName(card)}
          </Text>
          {next.length === 0 && <Text>{t('certifications.progress.top')}</Text>}
          {next.map(({level, typicalDives}, index) => (
            <Stack key={level} gap="xs">
              <Text variant="strong">
                {t(`certifications.progress.${index ? 'branch' : 'next'}`, {
                  level,
                })}
              </Text>
              {!!typicalDives && (
                <TypicalDives logged={dives.length} typical={typicalDives} />
              )}
            </Stack>
          ))}
          <ValueGrid>
            <LabelValue
              label={t('certifications.progress.sinceCertified')}
              value={format.number(divesSince(dives, card.issuedOn))}
            />
            <LabelValue
              label={t('certifications.progress.total')}
              value={format.number(dives.length)}
            />
          </ValueGrid>
        </Card>
      ))}
      <Text variant="small" color="muted">
        {t('certifications.progress.note')}
      </Text>
    </Stack>
  );
}
