import type {TextInputProps} from 'react-native';

/** A phone's text box grows by itself, and its Return key starts a new line. */
export const composerInputProps = (_send: () => void): TextInputProps => ({});
