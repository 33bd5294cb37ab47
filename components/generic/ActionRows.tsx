import {Platform} from 'react-native';
import {ListRow} from './ListRow';
import {attempt, type SheetAction} from './overlays';

// iOS drops a picker or dialog that is presented while a modal is still leaving.
const MODAL_EXIT_MS = Platform.OS === 'ios' ? 150 : 0;

/** The rows of a menu, each of which closes it before it acts. */
export const ActionRows = (props: {actions: SheetAction[]; onClose(): void}) =>
  props.actions.map(({label, icon, danger, onPress}) => (
    <ListRow
      key={label}
      title={label}
      icon={icon}
      danger={danger}
      chevron={false}
      onPress={() => {
        props.onClose();
        setTimeout(() => attempt(onPress), MODAL_EXIT_MS);
      }}
    />
  ));
