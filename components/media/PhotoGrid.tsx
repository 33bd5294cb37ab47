import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {uploadsOf} from '../../services/media/uploads';
import {themedStyles} from '../../stylesheets';
import {Icon, Tappable, useWorkspace} from '../generic';
import {useAppNavigation} from '../navigation';
import {MediaImage} from './MediaImage';
import {MediaVideo} from './MediaVideo';

interface Props {
  ids: readonly string[];
  /** Adds a remove button to each. */
  onRemove?(id: string): void;
}

/** Thumbnails, four across. */
export function PhotoGrid({ids, onRemove}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {byId} = useStore(uploadsOf(useWorkspace()).state);
  const isVideo = (id: string) => byId[id]?.kind === 'video';
  const photos = ids.filter(id => !isVideo(id));
  const open = (id: string) =>
    navigation.push('Photos', {
      ids: photos.join(),
      index: String(photos.indexOf(id)),
    });

  return (
    <View style={styles.grid}>
      {ids.map((id, i) => {
        const place = {number: i + 1, total: ids.length};
        return (
          <View key={id} style={styles.cell}>
            {isVideo(id) ? (
              <MediaVideo id={id} inView style={[styles.tile, styles.video]} />
            ) : (
              <Tappable
                aria-label={t('media.photo', place)}
                onPress={() => open(id)}>
                <MediaImage id={id} size="thumb" style={styles.tile} />
              </Tappable>
            )}
            {onRemove && (
              <Tappable
                aria-label={t('media.remove', place)}
                onPress={() => onRemove(id)}
                style={styles.corner}>
                <View style={styles.disc}>
                  <Icon name="close" size={16} color="onMedia" />
                </View>
              </Tappable>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({colors, space, radius, touch}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -2},
  cell: {width: '25%', padding: 2},
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius,
    backgroundColor: colors.surface,
  },
  video: {backgroundColor: colors.media},
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: touch,
    height: touch,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  disc: {padding: space.xs, borderRadius: 12, backgroundColor: colors.scrim},
}));
