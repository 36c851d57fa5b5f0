/** @import { Schemas } from './api.js' */
import { callApi, listItems } from './api.js';
import {
  createElement,
  getClubId,
  getElement,
  handleSubmit,
  renderList,
  renderOptions,
} from './dom.js';
import { getMemberName } from './members.js';

const threadSelect = getElement('thread', HTMLSelectElement);

export async function refreshMessages() {
  /** @type {Schemas['Thread'][]} */
  const threads = await listItems(`/clubs/${getClubId()}/threads`);
  const thread = renderOptions(threadSelect, threads, describeThread);
  /** @type {Schemas['Message'][]} */
  const messages = thread ? await listItems(`/threads/${thread.id}/messages`) : [];
  renderList(getElement('messages', HTMLElement), messages, ({ sender, body }) =>
    createElement('li', { className: sender }, body),
  );
}

/** @param {Schemas['Thread']} thread */
function describeThread(thread) {
  return [
    getMemberName(thread),
    thread.unreadCount > 0 && `${thread.unreadCount} unread`,
    thread.messagesMuted && 'muted',
    thread.reported && 'reported',
  ]
    .filter(Boolean)
    .join(' · ');
}

handleSubmit('reply-form', async (fields) => {
  const threadPath = `/threads/${threadSelect.value}`;
  const messageId = crypto.randomUUID();
  await callApi('POST', `${threadPath}/messages`, { id: messageId, body: fields.get('body') });
  await callApi('PUT', `${threadPath}/read`, { messageId });
  return 'Reply sent';
});
