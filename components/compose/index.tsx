export {Composer, type ComposerContext} from './Composer';
export {RichText} from './RichText';
export {useDraft} from './useDraft';
