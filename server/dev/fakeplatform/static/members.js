/** @import { Schemas } from './api.js' */
import { callApi, listItems } from './api.js';
import {
  createElement,
  createListener,
  getClubId,
  getElement,
  handleSubmit,
  renderList,
} from './dom.js';

/** @param {{displayName: string | null}} member */
export function getMemberName({ displayName }) {
  return displayName ?? 'Unnamed member';
}

export async function refreshMembers() {
  /** @type {[Schemas['Application'][], Schemas['Membership'][]]} */
  const [applications, memberships] = await Promise.all([
    listItems(`/clubs/${getClubId()}/applications`, { status: 'pending' }),
    listItems(`/clubs/${getClubId()}/memberships`),
  ]);
  memberships.sort((first, second) => getMemberName(first).localeCompare(getMemberName(second)));
  renderList(getElement('applications', HTMLElement), applications, renderApplication);
  renderList(getElement('members', HTMLElement), memberships, renderMembership);
}

/** @param {Schemas['Application']} application */
function renderApplication(application) {
  const path = `/applications/${application.id}`;
  return renderRow(getMemberName(application), application.note ?? '', [
    createStatusButton('Approve', path, 'approved'),
    createStatusButton('Reject', path, 'rejected'),
  ]);
}

/** @param {Schemas['Membership']} membership */
function renderMembership(membership) {
  const path = `/memberships/${membership.id}`;
  const details = [membership.nickname, membership.status].filter(Boolean).join(' · ');
  return renderRow(getMemberName(membership), details, [
    membership.suspendedAt
      ? createStatusButton('Reinstate', path, 'active')
      : createStatusButton('Suspend', path, 'suspended'),
  ]);
}

/**
 * @param {string} name
 * @param {string} details
 * @param {HTMLElement[]} buttons
 */
function renderRow(name, details, buttons) {
  const text = createElement('div', {}, name, createElement('small', {}, details));
  return createElement('li', {}, text, ...buttons);
}

/**
 * @param {string} label
 * @param {string} path
 * @param {string} status
 */
function createStatusButton(label, path, status) {
  const onclick = createListener(async () => {
    /** @type {Schemas['Application'] | Schemas['Membership']} */
    const record = await callApi('PATCH', path, { status });
    return `${getMemberName(record)}: ${record.status}`;
  });
  return createElement('button', { className: 'secondary', onclick }, label);
}

handleSubmit('lookup-form', async (fields) => {
  const playerCode = encodeURIComponent(String(fields.get('playerCode')));
  /** @type {Schemas['Membership']} */
  const membership = await callApi('GET', `/clubs/${getClubId()}/players/${playerCode}`);
  return `The code belongs to ${getMemberName(membership)} (${membership.status})`;
});
