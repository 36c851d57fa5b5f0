export const account = {
  quotedNickname: '“{{nickname}}”',
  editProfile: 'Edit profile',
  playerCodeHint: 'Show it at buy-in. Works offline.',
  myClubs: 'My clubs',
  joinFirstClub: 'Join a club',
  results: 'Results',
  notifications: 'Notifications',
  accountSection: 'Account',
  club: {
    open: 'Open club',
    leave: 'Leave club',
    leaveTitle: 'Leave {{club}}?',
    leaveMessage:
      "You'll lose access to its schedule, news, results and messages. To come back, you need an invitation code or a new application.",
    leaveSuspendedMessage:
      "The pause stays in place after you leave. You can't join again until the club lifts it.",
    left: "You've left {{club}}",
    messages: 'Messages from this club',
    yourNote: 'Your note',
    withdraw: 'Withdraw application',
    withdrawTitle: 'Withdraw your application?',
    withdrawMessage: '{{club}} will no longer consider it. You can apply again later.',
    withdrawn: 'Application withdrawn',
  },
  profile: {
    birthDate: "{{date}}. Your clubs don't see it.",
    saved: 'Profile saved',
    discardTitle: 'Discard your changes?',
    discardMessage: "What you've typed hasn't been saved.",
    discard: 'Discard changes',
  },
  preferences: {
    title: 'Language and appearance',
    language: 'Language',
    appearance: 'Appearance',
    languages: { system: 'Same as phone', en: 'English', nb: 'Norsk bokmål' },
    appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
    systemAppearanceHint: "Follows your phone's setting",
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    noGamblingTitle: 'No gambling',
    noGamblingMessage:
      "No games are played in Kløver, and no money is staked, handled or paid out. The app shows what your club publishes and tells the club that you're coming. All play happens at the club.",
    adultsTitle: 'For adults',
    adultsMessage: 'You must be 18 or older to use Kløver.',
    storedTitle: 'What we store',
    storedMessage:
      'Your Google account ID, name, nickname, date of birth and player code. Your memberships, applications, attendance, votes, messages, reports and results. Your sign-ins, notification settings and the address that notifications are sent to.',
    notStoredTitle: "What we don't store",
    notStoredMessage:
      'Your email address, your photo and your position. The club finder works out distances on your phone.',
    privacyPolicy: 'Privacy policy',
    terms: 'Terms of use',
    support: 'Support',
  },
  export: {
    title: 'Download my data',
    failed: "Couldn't download your data",
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      "Your clubs and your player code are removed from this phone, and you'll get no notifications until you sign in again.",
    unsentWarning_one: "1 change hasn't been sent. It's lost if you sign out now.",
    unsentWarning_other: "{{count}} changes haven't been sent. They're lost if you sign out now.",
    confirmAnyway: 'Sign out anyway',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      "Your profile, memberships, applications, attendance, votes and messages are deleted. Published results stay, as “Anonymous player”. This can't be undone.",
    confirm: 'Delete my account',
    done: 'Your account has been deleted',
  },
};
