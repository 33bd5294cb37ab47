export {openScreen} from './navigationRef';
export {useAppNavigation} from './routes';
export type {ScreenName, ScreenParams, ScreenProps} from './routes';
export type {ScreenTable} from './screenTable';
