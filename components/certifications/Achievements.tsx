import {useTranslation} from 'react-i18next';
import {milestonesReached} from '../../models/certification/achievements';
import {Pill, Row, SectionHeading, Stack, useRecords} from '../generic';
import {useCardName, useCards} from './useCards';

/** The diver's levels and dive-count milestones, for the Profile. */
export function Achievements() {
  const {t} = useTranslation();
  const cards = useCards();
  const cardName = useCardName();
  const milestones = milestonesReached(useRecords('dive').length).reverse();
  if (cards.length + milestones.length === 0) {
    return null;
  }
  return (
    <Stack padded gap="sm">
      <SectionHeading title={t('certifications.achievements')} />
      <Row wrap>
        {cards.map(card => (
          <Pill
            key={card.id}
            tone="brand"
            icon="award"
            label={cardName(card)}
          />
        ))}
        {milestones.map(count => (
          <Pill
            key={count}
            icon="wave"
            label={t('certifications.milestone', {count})}
          />
        ))}
      </Row>
    </Stack>
  );
}
