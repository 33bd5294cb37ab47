import {useTranslation} from 'react-i18next';
import {
  LabelValue,
  Screen,
  Tappable,
  Text,
  ValueGrid,
  attempt,
  confirm,
  showToast,
  useFormat,
  useRecord,
  useWorkspace,
} from '../generic';
import {MissingRecord} from '../generic/MissingRecord';
import {RefusalNotice} from '../generic/RefusalNotice';
import {UploadStatus} from '../media/UploadStatus';
import {useAppNavigation, type ScreenProps} from '../navigation';
import {CardPhoto} from './CardPhoto';
import {useCardName} from './useCards';

export function CardScreen({route}: ScreenProps<'Certification'>) {
  const {id} = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const cards = useWorkspace().records.of('certification');
  const card = useRecord('certification', id);
  const cardName = useCardName();
  if (!card) {
    return <MissingRecord title={t('certifications.one')} />;
  }
  const {cardImageId} = card;
  const name = cardName(card);

  async function remove() {
    const title = t('certifications.deleteTitle', {name});
    if (
      await confirm({title, confirmLabel: t('common.delete'), danger: true})
    ) {
      await cards.remove(id);
      navigation.goBack();
      showToast(t('certifications.deleted'), {
        label: t('common.undo'),
        onPress: () => cards.restore(id),
      });
    }
  }

  return (
    <Screen
      scroll
      padded
      title={t('certifications.one')}
      actions={[
        {
          icon: 'delete',
          label: t('common.delete'),
          onPress: () => attempt(remove),
        },
        {
          icon: 'edit',
          label: t('common.edit'),
          onPress: () => navigation.navigate('CertificationEditor', {id}),
        },
      ]}>
      <RefusalNotice type="certification" id={id} />
      <Text variant="heading">{name}</Text>
      <ValueGrid>
        <LabelValue
          label={t('certifications.fields.certNumber')}
          value={card.certNumber}
        />
        <LabelValue
          label={t('certifications.fields.issuedOn')}
          value={format.date(card.issuedOn)}
        />
        <LabelValue
          wide
          label={t('certifications.fields.instructor')}
          value={card.instructor}
        />
      </ValueGrid>
      {!!cardImageId && (
        <>
          <Tappable
            aria-label={t('certifications.photo.open')}
            onPress={() => navigation.navigate('Photos', {ids: cardImageId})}>
            <CardPhoto id={cardImageId} />
          </Tappable>
          <UploadStatus ids={[cardImageId]} />
        </>
      )}
    </Screen>
  );
}
