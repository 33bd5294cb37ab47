import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import type {Media} from '../../models/media';
import {MediaImage} from '../media/MediaImage';
import {MediaVideo} from '../media/MediaVideo';
import {Slider} from '../media/Slider';
import {useAppNavigation} from '../navigation';

const TALLEST = 4 / 5;
const WIDEST = 2;

/** In the shape of its first item, so that nothing jumps as pictures load. */
export function Carousel({media}: {media: Media[]}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [first] = media;
  if (!first) {
    return null;
  }
  const aspectRatio = Math.min(
    WIDEST,
    Math.max(TALLEST, first.width / first.height),
  );
  const photos = media.filter(({kind}) => kind === 'photo').map(({id}) => id);
  const open = (id: string) =>
    navigation.push('Photos', {
      ids: photos.join(),
      index: String(photos.indexOf(id)),
    });
  return (
    <Slider
      items={media}
      style={[styles.frame, {aspectRatio}]}
      renderSlide={({id, kind}, index, inView) =>
        kind === 'video' ? (
          <MediaVideo id={id} inView={inView} style={styles.fill} />
        ) : (
          <Pressable
            role="button"
            aria-label={t('media.photo', {
              number: index + 1,
              total: media.length,
            })}
            tabIndex={inView ? 0 : -1}
            onPress={() => open(id)}
            style={styles.fill}>
            <MediaImage
              id={id}
              size="medium"
              fit={index === 0 ? 'cover' : 'contain'}
              style={styles.fill}
            />
          </Pressable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  frame: {width: '100%', maxHeight: 600},
  fill: {flex: 1},
});
