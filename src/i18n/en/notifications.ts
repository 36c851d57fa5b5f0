export const notifications = {
  title: 'Notifications',
  /** Also the names of the Android channels. */
  categories: {
    schedule: 'Schedule and results',
    live: 'Live',
    news: 'News',
    messages: 'Messages',
    application: 'Applications',
  },
  descriptions: {
    schedule: 'New events, changes, reminders and your results',
    live: 'When your tournament starts',
    news: 'New posts and polls',
    messages: 'When a club writes to you',
    application: 'When a club answers your application',
  },
  sectionLabel: 'Tell me about',
  alwaysOn: 'Always on',
  scopeHint:
    'These choices apply to all your clubs. A notification never shows what a message says.',
  offlineHint: 'You need a connection to change these.',
  saveFailed: "Your choice wasn't saved",
  offTitle: 'Notifications are off',
  deniedMessage: "Allow them in your phone's settings to hear from your clubs.",
  undeterminedMessage: 'Turn them on to hear from your clubs.',
  turnOn: 'Turn on notifications',
  requestFailed: "Couldn't turn on notifications",
  promptTitle: 'Never miss a tournament',
  promptMessage:
    'Allow notifications, and Kløver tells you when an event is added, moved or about to start, and when your club writes to you.',
  promptExample: 'The tournament has started. Follow the clock live.',
  promptHint: 'You can choose which ones under Me.',
  openFailed: "Couldn't open the notification",
};
