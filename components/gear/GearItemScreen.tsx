import {useTranslation} from 'react-i18next';
import {gearName, isInUse, type Gear} from '../../models/gear';
import {
  Button,
  Icon,
  LabelValue,
  Notice,
  Row,
  Screen,
  Stack,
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
import {useAppNavigation, type ScreenProps} from '../navigation';
import {GEAR_ICONS} from './gearIcons';
import {ServiceDate} from './ServiceDate';
import {useDiveCounts} from './useDiveCounts';

export function GearItemScreen({route}: ScreenProps<'GearItem'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const items = useWorkspace().records.of('gear');
  const gear = useRecord('gear', route.params.id);
  const counts = useDiveCounts();
  if (!gear) {
    return <MissingRecord title={t('gear.title')} />;
  }
  const {id} = gear;
  const name = gearName(gear);
  const inUse = isInUse(gear);
  const change = (patch: Partial<Gear>) => items.update(id, patch);

  async function remove() {
    const question = {
      title: t('gear.removeTitle', {name}),
      message: t('gear.removeMessage'),
    };
    if (
      await confirm({
        ...question,
        confirmLabel: t('common.remove'),
        danger: true,
      })
    ) {
      await change({removed: true});
      navigation.goBack();
      showToast(t('gear.removed'), {
        label: t('common.undo'),
        onPress: () => change({removed: undefined}),
      });
    }
  }

  return (
    <Screen
      scroll
      padded
      title={t(`gear.types.${gear.type}`)}
      actions={[
        !gear.removed && {
          icon: 'delete',
          label: t('common.remove'),
          onPress: () => attempt(remove),
        },
        {
          icon: 'edit',
          label: t('common.edit'),
          onPress: () => navigation.navigate('GearEditor', {id}),
        },
      ]}>
      <RefusalNotice type="gear" id={id} />
      <Row gap="lg">
        <Icon name={GEAR_ICONS[gear.type]} size={56} />
        <Stack grow gap="xs">
          <Text variant="heading">{name}</Text>
          <ServiceDate gear={gear} />
        </Stack>
      </Row>
      <ValueGrid>
        <LabelValue label={t('gear.fields.brand')} value={gear.brand} />
        <LabelValue label={t('gear.fields.model')} value={gear.model} />
        <LabelValue label={t('gear.fields.serial')} value={gear.serial} />
        <LabelValue
          label={t('gear.fields.dives')}
          value={format.number(counts.get(id) ?? 0)}
        />
        {(['purchasedOn', 'serviceDueOn'] as const).map(field => (
          <LabelValue
            key={field}
            label={t(`gear.fields.${field}`)}
            value={gear[field] && format.date(gear[field])}
          />
        ))}
      </ValueGrid>
      {!inUse && (
        <Notice
          message={t(gear.removed ? 'gear.removedNote' : 'gear.retiredNote')}
        />
      )}
      <Button
        kind="secondary"
        label={t(inUse ? 'gear.retire' : 'gear.useAgain')}
        onPress={() =>
          attempt(() => change({retired: inUse, removed: undefined}))
        }
      />
    </Screen>
  );
}
