import {useTranslation} from 'react-i18next';
import type {Dive} from '../../../models/dive';
import {IconButton, Row, Stack, Text} from '../../generic';

interface Props {
  newer?: Dive;
  older?: Dive;
  onOpen(dive: Dive): void;
}

/** What a swipe does, for a mouse or a screen reader. */
export function NeighbourLinks({newer, older, onOpen}: Props) {
  const {t} = useTranslation();
  const name = (dive: Dive) => (
    <Text variant="small" color="muted">
      {t('logbook.diveTitle', {number: dive.diveNumber})}
    </Text>
  );
  return (
    <Row gap="xs">
      {newer && (
        <IconButton
          icon="back"
          label={t('logbook.detail.newer')}
          onPress={() => onOpen(newer)}
        />
      )}
      {newer && name(newer)}
      <Stack grow />
      {older && name(older)}
      {older && (
        <IconButton
          icon="forward"
          label={t('logbook.detail.older')}
          onPress={() => onOpen(older)}
        />
      )}
    </Row>
  );
}
