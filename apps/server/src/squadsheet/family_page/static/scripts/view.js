/**
 * @import { Answer, Player, Poll } from "./api.js"
 * @typedef {{ player: Player, answer?: Answer, status?: string }} Card
 *   `status` is the id of a template.
 */

/** @type {(selector: string, root?: ParentNode) => HTMLElement} */
export function getElement(selector, root = document) {
  const element = root.querySelector(selector);
  if (element instanceof HTMLElement) return element;
  throw new Error(`No element matches ${selector}`);
}

/** @returns {boolean} False once the error page has replaced the poll. */
export function hasPoll() {
  return document.querySelector(".poll") !== null;
}

/** @type {() => Poll} */
export function readPoll() {
  const { pollId = "", closed } = getElement("main").dataset;
  return {
    id: pollId,
    closed: closed === "true",
    teamName: getElement(".team-name").textContent,
    matchLabel: getElement("h1").textContent,
    startsAt: getElement("time").getAttribute("datetime") ?? "",
    players: [...document.querySelectorAll("li")].map((row) => {
      const number = getElement(".shirt-number", row).textContent;
      const name = getElement(".name", row).textContent;
      return { key: row.dataset.key ?? "", label: number ? `#${number} ${name}` : name };
    }),
  };
}

/** @type {(key: string) => string} */
export function getPlayerName(key) {
  return getElement(`li[data-key="${key}"] .name`).textContent;
}

/** @type {(cards: Card[], isClosed: boolean, expandedKey?: string) => void} */
export function renderPage(cards, isClosed, expandedKey) {
  const main = getElement("main");
  main.classList.add("ready");
  main.dataset.closed = String(isClosed);
  getElement(".closed-banner").hidden = !isClosed;
  getElement(".first-child-heading").hidden = isClosed || cards.length > 0;
  getElement(".other-child-heading").hidden = isClosed || cards.length === 0;

  const rows = document.querySelectorAll("li");
  getElement(".roster").hidden = cards.length === rows.length;
  for (const row of rows) {
    const { key } = row.dataset;
    const card = cards.find(({ player }) => player.key === key);
    const element = getElement(".cards").querySelector(`[data-key="${key}"]`);
    if (card) renderCard(element ?? appendCard(row), card);
    else element?.remove();
    row.hidden = Boolean(card);
    renderRow(row, !isClosed && key === expandedKey);
  }
  for (const button of document.querySelectorAll("button")) button.disabled = isClosed;
}

/** @type {(container: HTMLElement, status?: string, name?: string) => void} */
export function renderStatus(container, status = "", name) {
  // Screen readers would announce replaced content again.
  if (container.dataset.status === status) return;
  container.dataset.status = status;
  container.replaceChildren(status && cloneTemplate(status, name));
}

/** @type {(key: string) => void} */
export function scrollToCard(key) {
  document.querySelector(`.card[data-key="${key}"]`)?.scrollIntoView({ block: "end" });
}

/** @type {(row: HTMLElement, isExpanded: boolean) => void} */
function renderRow(row, isExpanded) {
  row.classList.toggle("expanded", isExpanded);
  getElement(".row", row).setAttribute("aria-expanded", String(isExpanded));
  const answers = row.querySelector(".answers");
  if (!isExpanded) answers?.remove();
  else if (!answers) row.append(cloneTemplate("answers"));
}

/** @type {(row: HTMLElement) => HTMLElement} */
function appendCard(row) {
  const element = getElement(".card", cloneTemplate("card", getElement(".name", row).textContent));
  element.dataset.key = row.dataset.key;
  getElement(".shirt", element).replaceWith(getElement(".shirt", row).cloneNode(true));
  return getElement(".cards").appendChild(element);
}

/** @type {(element: Element, card: Card) => void} */
function renderCard(element, { player, answer, status }) {
  element.classList.toggle("answered", Boolean(answer));
  for (const button of element.querySelectorAll("button")) {
    button.setAttribute("aria-disabled", String(status === "saving"));
    if (button.value) button.setAttribute("aria-pressed", String(button.value === answer));
  }
  for (const summary of getElement(".when-closed", element).querySelectorAll("p")) {
    summary.hidden = summary.dataset.summary !== (answer ?? "none");
  }
  getElement("a", element).hidden = answer !== "available";
  renderStatus(getElement(".card-status", element), status, getPlayerName(player.key));
}

/** @type {(id: string, name?: string) => DocumentFragment} */
function cloneTemplate(id, name = "") {
  const { content } = /** @type {HTMLTemplateElement} */ (getElement(`template#${id}`));
  const fragment = document.importNode(content, true);
  for (const element of fragment.querySelectorAll(".name")) element.textContent = name;
  return fragment;
}
