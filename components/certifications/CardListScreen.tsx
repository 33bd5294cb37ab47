import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  ListRow,
  RecordsGate,
  Screen,
  Stack,
  SyncPill,
  useFormat,
} from '../generic';
import {useAppNavigation} from '../navigation';
import {Progress} from './Progress';
import {useCardName, useCards} from './useCards';

export function CardListScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const cards = useCards();
  const cardName = useCardName();
  const waysToAdd = (
    <>
      <Button
        icon="scan"
        label={t('certifications.scan.title')}
        onPress={() => navigation.navigate('ScanCard')}
      />
      <Button
        kind="secondary"
        label={t('certifications.enter')}
        onPress={() => navigation.navigate('CertificationEditor')}
      />
    </>
  );
  return (
    <Screen scroll title={t('certifications.title')}>
      <RecordsGate>
        {cards.map(card => (
          <ListRow
            key={card.id}
            icon="card"
            title={cardName(card)}
            subtitle={format.date(card.issuedOn)}
            trailing={<SyncPill type="certification" id={card.id} />}
            onPress={() => navigation.push('Certification', {id: card.id})}
          />
        ))}
        {cards.length > 0 ? (
          <Stack padded gap="sm">
            {waysToAdd}
          </Stack>
        ) : (
          <EmptyState
            icon="card"
            title={t('certifications.emptyTitle')}
            message={t('certifications.emptyMessage')}>
            {waysToAdd}
          </EmptyState>
        )}
        <Progress cards={cards} />
      </RecordsGate>
    </Screen>
  );
}
