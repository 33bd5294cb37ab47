import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Screen} from '../generic';
import type {ScreenProps} from '../navigation';
import {MediaImage} from './MediaImage';
import {Slider} from './Slider';

export function PhotosScreen({route: {params}}: ScreenProps<'Photos'>) {
  const {t} = useTranslation();
  const ids = params?.ids?.split(',') ?? [];
  const index = Number(params?.index);
  return (
    <Screen title={t('media.photos')}>
      <Slider
        items={ids}
        firstIndex={ids[index] ? index : 0}
        style={styles.fill}
        renderSlide={(id, i) => (
          <MediaImage
            id={id}
            size="full"
            fit="contain"
            label={t('media.photo', {number: i + 1, total: ids.length})}
            style={styles.fill}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
