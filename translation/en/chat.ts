export const chat = {
  compose: {
    send: 'Send',
    suggestions: 'Divers to mention',
    cancel: {reply: 'Cancel reply', edit: 'Cancel edit'},
    left_one: '{{count}} character left',
    left_other: '{{count}} characters left',
    over_one: '{{count}} character too many',
    over_other: '{{count}} characters too many',
  },
  problems: {},
} as const;
