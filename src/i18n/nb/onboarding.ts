import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  step: 'Steg {{step}} av 3',
  tagline: 'Pokerklubben din i lomma.\nProgram, liveklokke og resultater.',
  ageTitle: 'Hvor gammel er du?',
  ageMessage: 'Kløver er for voksne som har fylt 18 år.',
  birthDate: 'Fødselsdato',
  birthDatePlaceholder: 'Velg en dato',
  birthDateMissing: 'Velg fødselsdatoen din.',
  adultConfirmation: 'Jeg bekrefter at jeg har fylt 18 år',
  adultConfirmationMissing: 'Bekreft alderen din for å fortsette.',
  hasAccount: 'Jeg har allerede en konto',
  noGambling: 'Her spilles det ikke, og ingen penger håndteres.',
  signUpHeading: 'Opprett konto',
  signInHeading: 'Velkommen tilbake',
  signInMessage:
    'Google bekrefter at det er deg. Vi lagrer verken e-postadressen eller bildet ditt.',
  continueWithGoogle: 'Fortsett med Google',
  googleFailed: 'Google fikk ikke logget deg inn. Prøv igjen.',
  sessionExpired: 'Du er logget ut. Logg inn igjen for å fortsette der du slapp.',
  profileTitle: 'Profilen din',
  profileHeading: 'Hva skal vi kalle deg?',
  profileMessage: 'Du kan endre dette senere under Meg.',
  useAnotherAccount: 'Bruk en annen konto',
  profile: {
    displayName: 'Visningsnavn',
    displayNameHint: 'Klubbene dine ser dette navnet.',
    nickname: 'Kallenavn (valgfritt)',
    nicknameHint:
      'Sammenlagtlister viser kallenavnet ditt, eller visningsnavnet hvis du ikke har et.',
    invalidLength: 'Bruk {{min}} til {{max}} tegn.',
    containsPhoneNumber: 'Kallenavnet kan ikke inneholde et telefonnummer.',
    invalid: 'Dette inneholder tegn som ikke kan brukes.',
  },
};
