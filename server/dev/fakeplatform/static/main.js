/** @import { Schemas } from './api.js' */
import { callApi, listItems } from './api.js';
import { refreshClock } from './clock.js';
import { createListener, getElement, renderOptions, showNotice } from './dom.js';
import { refreshMembers } from './members.js';
import { refreshMessages } from './messages.js';
import './news.js';

const defaultInviteCode = 'AB12CD34';
const pollIntervalMs = 3000;
const rankingsCheckbox = getElement('rankings', HTMLInputElement);

/** @type {Schemas['Club'] | undefined} */
let selectedClub;
let lastRefresh = Promise.resolve();

async function refreshPage() {
  /** @type {Schemas['Club'][]} */
  const clubs = await listItems('/clubs');
  const defaultFirst = [
    ...clubs.filter(({ inviteCode }) => inviteCode === defaultInviteCode),
    ...clubs.filter(({ inviteCode }) => inviteCode !== defaultInviteCode),
  ];
  selectedClub = renderOptions(
    getElement('club', HTMLSelectElement),
    defaultFirst,
    ({ name }) => name,
  );
  if (!selectedClub) return;
  await Promise.all([refreshClock(), refreshMembers(), refreshMessages()]);
  rankingsCheckbox.checked = selectedClub.publishesRankings;
  getElement('invite-code', HTMLElement).textContent = selectedClub.inviteCode;
}

/** Runs refreshes one at a time, so that an older response never replaces a newer one. */
function enqueueRefresh() {
  lastRefresh = lastRefresh.then(refreshPage).catch((error) => showNotice(String(error), 'error'));
  return lastRefresh;
}

async function pollForChanges() {
  await enqueueRefresh();
  setTimeout(pollForChanges, pollIntervalMs);
}

rankingsCheckbox.onchange = createListener(async () => {
  if (!selectedClub) throw new Error('No club is selected');
  const publishesRankings = rankingsCheckbox.checked;
  await callApi('PUT', `/clubs/${selectedClub.id}`, { ...selectedClub, publishesRankings });
  return publishesRankings ? 'Rankings published' : 'Rankings hidden';
});

for (const select of document.querySelectorAll('select')) select.onchange = enqueueRefresh;
document.addEventListener('refresh', enqueueRefresh);
await pollForChanges();
