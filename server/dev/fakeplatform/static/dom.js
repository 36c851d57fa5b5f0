/** DOM helpers. All text is set as text nodes, never as markup. */

const noticeDurationMs = 6000;

/** @type {WeakMap<Element, string>} */
const renderedData = new WeakMap();
let noticeTimer = 0;

/**
 * @template {HTMLElement} T
 * @param {string} id
 * @param {new () => T} type
 */
export function getElement(id, type) {
  const element = document.getElementById(id);
  if (!(element instanceof type)) throw new Error(`#${id} is not a ${type.name}`);
  return element;
}

/**
 * @param {string} tagName
 * @param {object} properties
 * @param {(Node | string)[]} children
 */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/**
 * Replaces the children of container only if items changed, so that polling keeps the focus.
 * @template T
 * @param {HTMLElement} container
 * @param {T[]} items
 * @param {(item: T) => HTMLElement} renderItem
 */
export function renderList(container, items, renderItem) {
  const data = JSON.stringify(items);
  if (renderedData.get(container) === data) return;
  renderedData.set(container, data);
  container.replaceChildren(...items.map(renderItem));
}

/**
 * Fills select, keeps its selection if that is still an option, and returns the selected item.
 * @template {{id: string}} T
 * @param {HTMLSelectElement} select
 * @param {T[]} items
 * @param {(item: T) => string} getLabel
 */
export function renderOptions(select, items, getLabel) {
  const selectedItem = items.find(({ id }) => id === select.value) ?? items[0];
  const options = items.map((item) => ({ value: item.id, label: getLabel(item) }));
  renderList(select, options, ({ value, label }) => new Option(label, value));
  select.value = selectedItem?.id ?? '';
  return selectedItem;
}

/**
 * @param {string} text
 * @param {'' | 'error'} className
 */
export function showNotice(text, className = '') {
  const notice = getElement('notice', HTMLElement);
  Object.assign(notice, { textContent: text, className });
  clearTimeout(noticeTimer);
  noticeTimer = setTimeout(() => notice.replaceChildren(), noticeDurationMs);
}

/**
 * Returns an event listener that runs action, shows the text that it returns or its error, and
 * then dispatches "refresh" on the document.
 * @param {() => Promise<string>} action
 */
export function createListener(action) {
  return async (/** @type {Event} */ event) => {
    event.preventDefault();
    try {
      showNotice(await action());
    } catch (error) {
      showNotice(String(error), 'error');
    }
    document.dispatchEvent(new Event('refresh'));
  };
}

/**
 * Runs action on each submission of a form, and clears the form only if it succeeds.
 * @param {string} formId
 * @param {(fields: FormData) => Promise<string>} action
 */
export function handleSubmit(formId, action) {
  const form = getElement(formId, HTMLFormElement);
  form.onsubmit = createListener(async () => {
    const notice = await action(new FormData(form));
    form.reset();
    return notice;
  });
}

/** Returns the ID of the club that is selected in the header. */
export function getClubId() {
  return getElement('club', HTMLSelectElement).value;
}
