import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles} from '../../stylesheets';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Input, type InputProps} from './Input';

interface Props extends InputProps {
  value: string;
  onChangeText(text: string): void;
  /** Also the placeholder, unless one is given. */
  label: string;
}

export function SearchBox({label, ...rest}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.margin}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        leading={
          <View style={styles.icon}>
            <Icon name="search" size={20} color="muted" />
          </View>
        }
        trailing={
          rest.value !== '' && (
            <IconButton
              icon="close"
              size={18}
              color="muted"
              label={t('common.clear')}
              onPress={() => rest.onChangeText('')}
            />
          )
        }
        {...rest}
      />
    </View>
  );
}

const useStyles = themedStyles(({space}) => ({
  margin: {paddingHorizontal: space.lg, paddingVertical: space.sm},
  icon: {paddingLeft: space.md},
}));
