import {View} from 'react-native';
import {Button, EmptyState} from '../components/generic';
import {themedStyles} from '../stylesheets';
import {i18next} from '../translation';

export function OtherTabNotice({onTakeOver}: {onTakeOver(): void}) {
  const {t} = i18next;
  return (
    <View style={useStyles().page}>
      <EmptyState
        icon="copy"
        title={t('common.otherTab.title')}
        message={t('common.otherTab.message')}>
        <Button label={t('common.otherTab.action')} onPress={onTakeOver} />
      </EmptyState>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.page},
}));
