export {SkiaProfile as ProfileCanvas} from './SkiaProfile';
