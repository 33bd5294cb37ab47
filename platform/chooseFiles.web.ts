/** The browser's file dialog. Empty if it is cancelled. */
export const chooseFiles = (options: {multiple: boolean; accept?: string}) =>
  new Promise<File[]>(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', hidden: true}, options);
    const settle = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', settle);
    input.addEventListener('cancel', settle);
    document.body.append(input);
    input.click();
  });
