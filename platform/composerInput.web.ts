import type {KeyboardEvent} from 'react';

const INPUT_METHOD_KEY = 229;

/** Grows with its text. With a real keyboard, Enter sends and Shift+Enter does not. */
export const composerInputProps = (send: () => void) => ({
  rows: 1,
  style: {fieldSizing: 'content'},
  onKeyPress(event: KeyboardEvent) {
    if (
      event.key === 'Enter' &&
      !event.shiftKey &&
      !event.nativeEvent.isComposing &&
      event.keyCode !== INPUT_METHOD_KEY &&
      matchMedia('(pointer: fine)').matches
    ) {
      event.preventDefault();
      send();
    }
  },
});
