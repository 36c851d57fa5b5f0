import type { news as english } from '../en/news';

export const news: typeof english = {
  emptyTitle: 'Ingen nyheter ennå',
  emptyMessage: 'Innlegg og avstemninger fra klubben dukker opp her.',
  readMore: 'Les mer',
  showLess: 'Vis mindre',
  image: {
    label: 'Bilde til {{title}}',
    failed: 'Kunne ikke laste inn bildet',
    showWhole: 'Vis hele bildet',
    showCropped: 'Gjør bildet mindre',
  },
  poll: {
    chip: 'Avstemning',
    closed: 'Avstemningen er stengt',
    percentage: '{{value}}\u00a0%',
    voteCount_one: '{{formattedCount}} stemme',
    voteCount_other: '{{formattedCount}} stemmer',
    noVotes: 'Ingen stemmer',
    voteToSee: 'Stem for å se resultatet',
    closes: 'stenger {{time}}',
    changeUntil: 'du kan endre til {{time}}',
    changeAnytime: 'du kan endre stemmen din',
    finalResult: 'endelig resultat',
    resultsUnavailable: 'Resultatet vises så snart du er på nett',
    pending: 'Venter · stemmen er lagret på telefonen',
  },
};
