import type { clubs as english } from '../en/clubs';

export const clubs: typeof english = {
  welcome: 'Velkommen, {{name}}',
  noClubTitle: 'Finn klubben din',
  noClubMessage: 'Bli med i en klubb for å se turneringer, følge klokka og lese nyheter.',
  awaitingApprovalTitle: 'Søknaden er sendt',
  awaitingApprovalMessage: '{{club}} dukker opp her så snart klubben har godkjent deg.',
  joinByCode: 'Bruk invitasjonskode',
  findOnMap: 'Finn en klubb på kartet',
  findOnMapHint: 'Søk om medlemskap i hele Norge',
  pausedTitle: 'Medlemskapet er satt på pause',
  pausedMessage:
    '{{club}} har satt medlemskapet ditt på pause. Bare klubben kan aktivere det igjen.',
  notMemberTitle: 'Bare for medlemmer',
  notMemberMessage: 'Du er ikke lenger medlem av denne klubben.',
  switchClub: 'Bytt klubb',
  switchClubLabel: '{{club}}. Bytt klubb',
  joinAnother: 'Bli med i en annen klubb',
  joinTitle: 'Bli med i klubben',
  inviteCode: 'Invitasjonskode',
  inviteCodeHint: 'Be klubben om koden på 8 tegn.',
  inviteCodeIncomplete: 'Koden består av 8 bokstaver og sifre.',
  tooManyAttempts: 'For mange feil koder. Prøv igjen om {{count}} min.',
  joinClub: 'Bli med',
  noCode: 'Ingen kode?',
};
