export const media = {
  photos: 'Photos',
  count_one: '{{count}} photo',
  count_other: '{{count}} photos',
  photo: 'Photo {{number}} of {{total}}',
  position: '{{number}} / {{total}}',
  next: 'Next',
  previous: 'Previous',
  play: 'Play video',
  cannotPlay: 'This video could not be played. Tap to try again.',
  addPhotos: 'Add photos',
  addAny: 'Add photos or videos',
  remove: 'Remove {{number}} of {{total}}',
  onlyFirst_one: 'There was room for only {{count}} of those.',
  onlyFirst_other: 'There was room for only the first {{count}} of those.',
  uploading: 'Uploading',
  waiting_one:
    '{{count}} photo is on this device only. It will upload when you are online.',
  waiting_other:
    '{{count}} photos are on this device only. They will upload when you are online.',
  failed: 'The upload failed',
  retry: 'Retry',
  denied: {
    title: 'Allow access to your photos',
    message:
      'To add photos and videos, let Dive Log Social see them in Settings.',
    open: 'Open Settings',
  },
  avatar: {
    change: 'Change profile photo',
    choose: 'Choose a photo',
    remove: 'Remove photo',
  },
  problems: {
    fileTooLarge: 'That file is larger than {{limit}} MB.',
    tooManyPixels: 'That file has more than {{limit}} megapixels.',
    videoTooLong:
      'A video may last {{limit}} seconds at most. Trim it and add it again.',
    notAPhoto: 'That photo cannot be read. Use a JPEG, PNG or WebP file.',
    notAVideo: 'That video cannot be read. Use an MP4 or MOV file.',
    mediaQuota:
      'Your account holds its {{limit}} MB of photos and videos. Delete some to add more.',
  },
} as const;
