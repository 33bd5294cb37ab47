import type {Ref} from 'react';

export interface ViewfinderHandle {
  /** Takes a JPEG and gives its local address. */
  capture(): Promise<string>;
}

/** The back camera's picture, filling its parent. It asks for access itself. */
export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onReady(): void;
  /** Access was denied, or there is no camera that works. */
  onUnavailable(): void;
}
