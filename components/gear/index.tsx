import type {ScreenTable} from '../navigation/screenTable';

export type GearParams = {
  Gear: undefined;
  GearItem: {id: string};
  GearEditor: {id?: string} | undefined;
};

export const gearScreens: ScreenTable<GearParams> = {
  Gear: {
    path: 'gear',
    screen: () => require('./GearListScreen').GearListScreen,
  },
  GearItem: {
    path: 'gear/:id',
    screen: () => require('./GearItemScreen').GearItemScreen,
  },
  GearEditor: {
    path: 'edit-gear',
    screen: () => require('./GearEditorScreen').GearEditorScreen,
    fullScreen: true,
  },
};
