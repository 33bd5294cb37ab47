import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, IconButton} from '../generic';

const STARS = [1, 2, 3, 4, 5];

export function Stars({rating}: {rating: number}) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('logbook.stars', {count: rating})}
      style={styles.row}>
      {STARS.map(star => (
        <Icon
          key={star}
          name="star"
          size={16}
          color="star"
          filled={star <= rating}
        />
      ))}
    </View>
  );
}

/** Tapping the chosen star again leaves the dive unrated. */
export function StarPicker(props: {
  rating?: number;
  onChange(rating?: number): void;
}) {
  const {t} = useTranslation();
  const {rating = 0, onChange} = props;
  return (
    <View
      role="radiogroup"
      aria-label={t('logbook.fields.rating')}
      style={styles.row}>
      {STARS.map(star => (
        <IconButton
          key={star}
          role="radio"
          aria-checked={star === rating}
          icon="star"
          size={30}
          color={star <= rating ? 'star' : 'outline'}
          filled={star <= rating}
          label={t('logbook.stars', {count: star})}
          onPress={() => onChange(star === rating ? undefined : star)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', gap: 2}});
