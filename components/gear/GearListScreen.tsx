import {useTranslation} from 'react-i18next';
import {SectionList} from 'react-native';
import {
  GEAR_TYPES,
  gearName,
  isInUse,
  sortedGear,
  type Gear,
} from '../../models/gear';
import {hairline, themedStyles} from '../../stylesheets';
import {
  Button,
  EmptyState,
  Icon,
  Pill,
  RecordsGate,
  Screen,
  SectionHeading,
  Stack,
  SyncPill,
  Tappable,
  Text,
  useRecords,
} from '../generic';
import {useAppNavigation} from '../navigation';
import {GEAR_ICONS} from './gearIcons';
import {ServiceDate} from './ServiceDate';
import {useDiveCounts} from './useDiveCounts';

function GearRow({gear, diveCount}: {gear: Gear; diveCount: number}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Tappable
      style={useStyles().row}
      onPress={() => navigation.push('GearItem', {id: gear.id})}>
      <Icon
        name={GEAR_ICONS[gear.type]}
        size={32}
        color={gear.retired ? 'muted' : 'accent'}
      />
      <Stack grow gap="xs">
        <Text variant="strong" numberOfLines={2}>
          {gearName(gear)}
        </Text>
        <ServiceDate gear={gear} />
      </Stack>
      <Stack gap="xs">
        <Pill label={t('gear.dives', {count: diveCount})} />
        <SyncPill type="gear" id={gear.id} />
      </Stack>
    </Tappable>
  );
}

export function GearListScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const counts = useDiveCounts();
  const items = sortedGear(useRecords('gear').filter(gear => !gear.removed));
  const sections = [
    ...GEAR_TYPES.map(type => ({
      key: type,
      title: t(`gear.types.${type}`),
      data: items.filter(gear => gear.type === type && isInUse(gear)),
    })),
    {
      key: 'retired',
      title: t('gear.retired'),
      data: items.filter(gear => gear.retired),
    },
  ].filter(({data}) => data.length > 0);
  const add = {
    label: t('gear.add'),
    onPress: () => navigation.navigate('GearEditor'),
  };

  return (
    <Screen
      title={t('gear.title')}
      actions={[items.length > 0 && {...add, icon: 'add'}]}>
      <RecordsGate>
        {items.length === 0 ? (
          <EmptyState
            icon="mask"
            title={t('gear.emptyTitle')}
            message={t('gear.emptyMessage')}>
            <Button {...add} />
          </EmptyState>
        ) : (
          <SectionList
            sections={sections}
            stickySectionHeadersEnabled={false}
            renderSectionHeader={({section}) => (
              <SectionHeading inset title={section.title} />
            )}
            renderItem={({item}) => (
              <GearRow gear={item} diveCount={counts.get(item.id) ?? 0} />
            )}
          />
        )}
      </RecordsGate>
    </Screen>
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: hairline,
    borderColor: colors.divider,
  },
}));
