import {getLocales} from 'react-native-localize';

/** The device's languages as BCP 47 tags, the preferred one first. */
export const deviceLocales = () => getLocales().map(each => each.languageTag);
