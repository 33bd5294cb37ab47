export const feed = {
  post: 'Post',
  posts: 'Posts',
  all: 'All posts',
  none: 'No posts yet',
  gone: 'This post is no longer available',
  search: 'Search for divers',
  menu: 'Actions for the post by {{name}}',
  comment: 'Comment',
  comments_one: '{{count}} comment',
  comments_other: '{{count}} comments',
  postDive: 'Post to feed',
  views: {label: 'Show', following: 'Following', dives: 'Recent dives'},
  empty: {
    title: 'Your feed is empty',
    message:
      'Posts from the divers and pages you follow appear here, with your own.',
    find: 'Find divers',
    write: 'Write a post',
  },
  compose: {
    title: 'New post',
    caption: 'Caption',
    placeholder: 'What did you see down there?',
    counter: '{{used}} / {{limit}}',
    audience: 'Any signed-in diver can see this post.',
    yourPage: 'Your page',
    limits:
      'Up to 10 photos or videos, each video up to 60 seconds. Their location data is removed.',
    submit: 'Post',
  },
  draft: {
    title: 'Draft',
    posting: 'Posting',
    waiting: 'Your post will go out when you are back online.',
    failed: 'Not posted',
    discard: 'Discard',
    discardTitle: 'Discard this draft?',
  },
  delete: {
    action: 'Delete post',
    title: 'Delete this post?',
    message:
      'Its photos, videos and comments go with it. A linked dive stays in the logbook.',
    done: 'Post deleted.',
  },
  problems: {
    emptyPost: 'Add a caption, a photo or a video.',
    mediaMissing: 'Some of the photos or videos are not uploaded yet.',
  },
} as const;
