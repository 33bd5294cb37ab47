import type {ScreenTable} from '../navigation/screenTable';

export type MediaParams = {
  /** `ids` are media ids, joined by commas. */
  Photos: {ids: string; index?: string};
};

export const mediaScreens: ScreenTable<MediaParams> = {
  Photos: {
    path: 'photos',
    screen: () => require('./PhotosScreen').PhotosScreen,
    fullScreen: true,
  },
};
