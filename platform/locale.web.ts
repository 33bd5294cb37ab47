// Browsers on POSIX systems can report tags such as `en-US@posix`.
export const deviceLocales = () =>
  navigator.languages.map(tag => tag.replace(/@.*/, ''));
