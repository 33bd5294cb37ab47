import {Sheet} from '../generic';
import {DiverSearch, type DiverSearchProps} from './DiverSearch';

interface Props extends DiverSearchProps {
  title: string;
  /** Also called after a pick. */
  onClose(): void;
}

export const DiverPicker = ({title, onClose, onPick, exclude}: Props) => (
  <Sheet tall title={title} onClose={onClose}>
    <DiverSearch
      exclude={exclude}
      onPick={diver => {
        onClose();
        onPick(diver);
      }}
    />
  </Sheet>
);
