import type {ScreenTable} from '../navigation/screenTable';

export type CertificationsParams = {
  Certifications: undefined;
  Certification: {id: string};
  CertificationEditor: {id?: string} | undefined;
  ScanCard: undefined;
};

export const certificationsScreens: ScreenTable<CertificationsParams> = {
  Certifications: {
    path: 'certifications',
    screen: () => require('./CardListScreen').CardListScreen,
  },
  Certification: {
    path: 'certifications/:id',
    screen: () => require('./CardScreen').CardScreen,
  },
  CertificationEditor: {
    path: 'edit-certification',
    screen: () => require('./CardEditorScreen').CardEditorScreen,
    fullScreen: true,
  },
  ScanCard: {
    path: 'scan-card',
    screen: () => require('./CardEditorScreen').ScanCardScreen,
    fullScreen: true,
  },
};
