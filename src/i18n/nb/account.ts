import type { account as english } from '../en/account';

export const account: typeof english = {
  quotedNickname: '«{{nickname}}»',
  editProfile: 'Rediger profil',
  playerCodeHint: 'Vis ved buy-in. Virker uten nett.',
  myClubs: 'Mine klubber',
  joinFirstClub: 'Bli med i en klubb',
  results: 'Resultater',
  notifications: 'Varsler',
  accountSection: 'Konto',
  club: {
    open: 'Åpne klubben',
    leave: 'Forlat klubben',
    leaveTitle: 'Forlate {{club}}?',
    leaveMessage:
      'Du mister tilgangen til program, nyheter, resultater og meldinger. For å komme tilbake trenger du en invitasjonskode eller en ny søknad.',
    leaveSuspendedMessage:
      'Medlemskapet står på pause også etter at du har forlatt klubben. Du kan ikke bli med igjen før klubben åpner for det.',
    left: 'Du har forlatt {{club}}',
    messages: 'Meldinger fra klubben',
    yourNote: 'Hilsenen din',
    withdraw: 'Trekk søknaden',
    withdrawTitle: 'Trekke søknaden?',
    withdrawMessage: '{{club}} vil ikke lenger behandle den. Du kan søke på nytt senere.',
    withdrawn: 'Søknaden er trukket',
  },
  profile: {
    birthDate: '{{date}}. Klubbene ser den ikke.',
    saved: 'Profilen er lagret',
    discardTitle: 'Forkaste endringene?',
    discardMessage: 'Det du har skrevet, er ikke lagret.',
    discard: 'Forkast endringene',
  },
  preferences: {
    title: 'Språk og utseende',
    language: 'Språk',
    appearance: 'Utseende',
    languages: { system: 'Samme som telefonen', en: 'English', nb: 'Norsk bokmål' },
    appearances: { system: 'Automatisk', light: 'Lyst', dark: 'Mørkt' },
    systemAppearanceHint: 'Følger innstillingen på telefonen',
  },
  about: {
    title: 'Om Kløver',
    version: 'Versjon {{version}}',
    noGamblingTitle: 'Ingen pengespill',
    noGamblingMessage:
      'Det spilles ikke i Kløver, og ingen penger blir satset, håndtert eller utbetalt. Appen viser det klubben publiserer, og sier fra til klubben om at du kommer. Alt spill foregår i klubben.',
    adultsTitle: 'For voksne',
    adultsMessage: 'Du må være 18 år eller eldre for å bruke Kløver.',
    storedTitle: 'Dette lagrer vi',
    storedMessage:
      'ID-en til Google-kontoen din, navn, kallenavn, fødselsdato og spillerkode. Medlemskap, søknader, oppmøte, stemmer, meldinger, rapporter og resultater. Innlogginger, varselinnstillinger og adressen varslene sendes til.',
    notStoredTitle: 'Dette lagrer vi ikke',
    notStoredMessage:
      'E-postadressen din, bildet ditt og posisjonen din. Avstander til klubber regnes ut på telefonen.',
    privacyPolicy: 'Personvernerklæring',
    terms: 'Vilkår for bruk',
    support: 'Brukerstøtte',
  },
  export: {
    title: 'Last ned dataene mine',
    failed: 'Kunne ikke laste ned dataene dine',
  },
  signOut: {
    action: 'Logg ut',
    title: 'Logge ut?',
    message:
      'Klubbene og spillerkoden din fjernes fra denne telefonen, og du får ingen varsler før du logger inn igjen.',
    unsentWarning_one: '1 endring er ikke sendt. Den går tapt hvis du logger ut nå.',
    unsentWarning_other: '{{count}} endringer er ikke sendt. De går tapt hvis du logger ut nå.',
    confirmAnyway: 'Logg ut likevel',
  },
  deletion: {
    action: 'Slett konto',
    title: 'Slette kontoen din?',
    message:
      'Profil, medlemskap, søknader, oppmøte, stemmer og meldinger slettes. Publiserte resultater blir stående som «Anonym spiller». Dette kan ikke angres.',
    confirm: 'Slett kontoen min',
    done: 'Kontoen din er slettet',
  },
};
