export {openReactionMenu} from './sheets';
export {Reactable} from './Reactable';
export {ReactionChips} from './ReactionChips';
