import type { playerCode as english } from '../en/playerCode';

export const playerCode: typeof english = {
  imageLabel: 'QR-kode med spillerkoden din',
  hint: 'Vis denne ved buy-in, så finner klubben deg.',
  regenerate: 'Lag ny kode',
  regenerateTitle: 'Lage ny kode?',
  regenerateMessage: 'Koden du har nå, slutter å virke med en gang. Det gjelder også skjermbilder.',
  regenerateConfirm: 'Bytt ut koden',
  regenerated: 'Den nye koden er klar',
};
