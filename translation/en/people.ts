export const people = {
  search: {
    title: 'Find divers',
    label: 'Name or @handle',
    prompt: 'Look for a diver',
    promptHint: 'Type a name or a handle.',
    noMatch: 'No diver found',
    noMatchHint: 'Check the spelling, or ask them for their handle.',
  },
  profile: {
    title: 'Diver',
    message: 'Message',
    follow: 'Follow',
    following: 'Following',
    followers_one: '{{count}} follower',
    followers_other: '{{count}} followers',
    follows: '{{count}} following',
    buddy: 'Your buddy',
    addBuddy: 'Add to my buddies',
  },
  block: {
    action: 'Block {{name}}',
    question: 'Block {{name}}?',
    effect:
      'You will not see each other’s messages, comments, dives or posts. Follows, buddy links and reactions between you are removed. They are not told.',
    confirm: 'Block',
    done: '{{name}} is blocked.',
    notice: 'You have blocked this diver.',
    lift: 'Unblock',
    lifted: '{{name}} is no longer blocked.',
    listTitle: 'Blocked divers',
    none: 'Nobody is blocked',
    noneHint:
      'You can block a diver from their profile, or from anything they wrote.',
  },
  report: {
    action: 'Report',
    title: {
      message: 'Report this message',
      comment: 'Report this comment',
      dive: 'Report this dive',
      post: 'Report this post',
      diver: 'Report this diver',
      page: 'Report this page',
    },
    explanation:
      'The operator of this server gets a copy. The author is not told who reported it.',
    reason: 'Reason',
    reasons: {
      spam: 'Spam',
      harassment: 'Harassment',
      unsafe: 'Dangerous advice',
      inappropriate: 'Inappropriate',
      other: 'Something else',
    },
    note: 'Details (optional)',
    send: 'Send report',
    sent: 'Thank you. Your report was sent.',
  },
  problems: {
    notYourself: 'That is your own account.',
    unknownHandle: 'No diver has that handle.',
  },
} as const;
