export const buddies = {
  title: 'Buddies',
  add: 'Add a buddy',
  none: 'No buddies yet',
  noneHint:
    'Add the divers you dive with, and one of you can log the dive for both.',
  default: 'Default',
  defaultFor: 'Fill in {{name}} on every new dive',
  defaultHint:
    'Default buddies are filled in on every new dive. Everyone on this list sees the dives you show to buddies.',
  actionsFor: 'Actions for {{name}}',
  removeQuestion: 'Remove {{name}}?',
  removeEffect: 'They stay on your past dives.',
  invite: {
    action: 'Invite by e-mail',
    email: 'E-mail address',
    hint: 'Dives that you share with them wait until they join.',
    send: 'Send invitation',
    sent: 'Invitation sent to {{email}}.',
    resend: 'Send the invitation again',
    accepted: 'Invitation accepted. Shared dives are in your Inbox.',
    pending: 'Invited',
    removeEffect: 'Dives that wait for them are withdrawn.',
  },
  groups: {
    title: 'Groups',
    create: 'New group',
    edit: 'Edit group',
    name: 'Group name',
    members_one: '{{count}} member',
    members_other: '{{count}} members',
    delete: 'Delete group',
    deleteQuestion: 'Delete {{name}}?',
    deleteEffect: 'Its members stay your buddies.',
  },
  share: {
    action: 'Share to buddies',
    explanation:
      'They get a copy for their own logbook, without your gear, photos or notes.',
    send: 'Send dive',
    offered_one: 'Sent to {{count}} buddy.',
    offered_other: 'Sent to {{count}} buddies.',
    held_one: '{{count}} invited buddy gets it on joining.',
    held_other: '{{count}} invited buddies get it on joining.',
  },
  review: {
    title: 'Shared dive',
    open: 'Review',
    expires: 'The offer is open until {{date}}.',
    duplicate: 'This looks like your dive #{{number}}',
    accept: 'Accept',
    decline: 'Decline',
    merged: 'Merged into dive #{{number}}.',
    saved: 'This dive is in your logbook',
    openDive: 'Open the dive',
  },
  problems: {
    invitedRecently:
      'You can send this invitation again 24 hours after the last one.',
    tooManyInvitations:
      'You can send {{limit}} invitations a day. Try again tomorrow.',
    mailFailed:
      'The e-mail could not be sent. Check the address, or try again later.',
    noRecipients: 'Choose at least one buddy.',
  },
} as const;
