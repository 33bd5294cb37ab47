import {useEffect, useId} from 'react';
import {useStore} from 'zustand';
import {ActionRows} from './ActionRows';
import {Dialog} from './Dialog';
import {overlays} from './overlays';
import {SheetFrame} from './SheetFrame';
import {ToastBar} from './ToastBar';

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
          <ActionRows actions={menu.actions} onClose={closeMenu} />
        </SheetFrame>
      )}
    </>
  );
}
