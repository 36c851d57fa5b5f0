import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Varsler',
  categories: {
    schedule: 'Program og resultater',
    live: 'Live',
    news: 'Nyheter',
    messages: 'Meldinger',
    application: 'Søknader',
  },
  descriptions: {
    schedule: 'Nytt i programmet, endringer, påminnelser og resultatene dine',
    live: 'Når turneringen din starter',
    news: 'Nye innlegg og avstemninger',
    messages: 'Når en klubb skriver til deg',
    application: 'Når en klubb svarer på søknaden din',
  },
  sectionLabel: 'Varsle meg om',
  alwaysOn: 'Alltid på',
  scopeHint: 'Valgene gjelder alle klubbene dine. Et varsel viser aldri hva som står i en melding.',
  offlineHint: 'Du må være på nett for å endre valgene.',
  saveFailed: 'Valget ble ikke lagret',
  offTitle: 'Varsler er slått av',
  deniedMessage: 'Tillat dem i innstillingene på telefonen for å høre fra klubbene dine.',
  undeterminedMessage: 'Slå dem på for å høre fra klubbene dine.',
  turnOn: 'Slå på varsler',
  requestFailed: 'Kunne ikke slå på varsler',
  promptTitle: 'Få med deg alt som skjer',
  promptMessage:
    'Tillat varsler, så sier Kløver fra når noe legges til i programmet, flyttes eller snart starter, og når klubben skriver til deg.',
  promptExample: 'Turneringen har startet. Følg klokka live.',
  promptHint: 'Under Meg velger du hvilke varsler du vil ha.',
  openFailed: 'Kunne ikke åpne varselet',
};
