import {useEffect, useId} from 'react';
import {Platform} from 'react-native';
import {useStore} from 'zustand';
import {Dialog} from './Dialog';
import {ListRow} from './ListRow';
import {attempt, overlays} from './overlays';
import {SheetFrame} from './SheetFrame';
import {ToastBar} from './ToastBar';

// iOS drops a picker or dialog that is presented while a modal is still leaving.
const MODAL_EXIT_MS = Platform.OS === 'ios' ? 150 : 0;

const closeMenu = () => overlays.setState({menu: undefined});

/** Draws what `confirm`, `showActions` and `showToast` ask for. */
export function OverlayHost() {
  const id = useId();
  const {question, menu, toast, hosts} = useStore(overlays);

  useEffect(() => {
    overlays.setState(state => ({hosts: [...state.hosts, id]}));
    return () =>
      overlays.setState(state => ({
        hosts: state.hosts.filter(host => host !== id),
      }));
  }, [id]);

  if (hosts[hosts.length - 1] !== id) {
    return null;
  }
  return (
    <>
      {toast && <ToastBar toast={toast} />}
      {question && <Dialog {...question} />}
      {menu && (
        <SheetFrame title={menu.title} onClose={closeMenu}>
          {menu.actions.map(({label, icon, danger, onPress}) => (
            <ListRow
              key={label}
              title={label}
              icon={icon}
              danger={danger}
              chevron={false}
              onPress={() => {
                closeMenu();
                setTimeout(() => attempt(onPress), MODAL_EXIT_MS);
              }}
            />
          ))}
        </SheetFrame>
      )}
    </>
  );
}
