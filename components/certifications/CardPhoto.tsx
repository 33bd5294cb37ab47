import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';
import {themedStyles} from '../../stylesheets';
import {MediaImage} from '../media/MediaImage';
import {chooseMedia} from '../media/picking';

export const pickCardPhoto = async () =>
  (await chooseMedia({limit: 1}))[0]?.uri;

/** A photo that was just taken (`uri`), or else the one that is kept (`id`). */
export function CardPhoto({id, uri}: {id?: string; uri?: string}) {
  const {t} = useTranslation();
  const {photo} = useStyles();
  const label = t('certifications.fields.photo');
  if (uri) {
    return (
      <Image
        accessible
        aria-label={label}
        source={{uri}}
        resizeMode="contain"
        style={photo}
      />
    );
  }
  return (
    !!id && (
      <MediaImage
        id={id}
        size="medium"
        fit="contain"
        label={label}
        style={photo}
      />
    )
  );
}

const useStyles = themedStyles(({colors, radius}) => ({
  photo: {
    width: '100%',
    aspectRatio: 1.586,
    borderRadius: radius,
    backgroundColor: colors.surface,
  },
}));
