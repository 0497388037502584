/**
 * @import { Answer, Player, Poll } from "./api.js"
 * @import { Card } from "./view.js"
 */
import { fetchPage, fetchPoll, hasStatus, postVote } from "./api.js";
import { forgetChild, isChildRemembered, loadVote, rememberChild } from "./storage.js";
import {
  getElement,
  getPlayerName,
  hasPoll,
  readPoll,
  renderPage,
  renderStatus,
  scrollToCard,
} from "./view.js";

/**
 * Pending and failed requests by player key.
 * @type {Map<string, { status: string, answer?: Answer }>}
 */
const requests = new Map();
/** @type {string | undefined} */
let expandedKey;
let isRefreshing = false;
let poll = readPoll();

/** @type {(focusSelector?: string) => void} */
function updatePage(focusSelector) {
  if (!hasPoll()) return;
  renderPage(listCards(), poll.closed, expandedKey);
  if (focusSelector) getElement(focusSelector).focus();
}

/** @type {() => Card[]} */
function listCards() {
  return poll.players.filter(hasCard).map((player) => ({
    player,
    answer: loadVote(poll, player)?.answer,
    status: getCardStatus(player),
  }));
}

/** @type {(player: Player) => boolean} */
function hasCard(player) {
  return (
    requests.has(player.key) || loadVote(poll, player) !== null || isChildRemembered(poll, player)
  );
}

/** @type {(player: Player) => string | undefined} */
function getCardStatus(player) {
  const request = requests.get(player.key);
  if (request) return poll.closed && request.status !== "saving" ? "rejected" : request.status;
  const vote = loadVote(poll, player);
  if (!vote || poll.closed) return undefined;
  return vote.startsAt === poll.startsAt ? vote.answer : "rescheduled";
}

/** @type {(status: string, name: string) => void} */
function showPageStatus(status, name) {
  if (!hasPoll()) return;
  renderStatus(getElement(".page-status"), status, name);
  updatePage(".page-status");
}

/** @type {(player: Player, answer: Answer) => Promise<void>} */
async function saveVote(player, answer) {
  const { id, startsAt } = poll;
  const { updatedAt } = await postVote(id, { playerKey: player.key, answer });
  rememberChild(poll, player, { answer, updatedAt, startsAt });
}

/** @type {(player: Player) => Promise<"forgotten" | "withdrawn" | "superseded">} */
async function withdrawVote(player) {
  const expectedUpdatedAt = loadVote(poll, player)?.updatedAt;
  try {
    if (expectedUpdatedAt) {
      await postVote(poll.id, { playerKey: player.key, answer: "none", expectedUpdatedAt });
    }
    forgetChild(poll, player);
    return expectedUpdatedAt ? "withdrawn" : "forgotten";
  } catch (error) {
    if (!hasStatus(error, 412)) throw error;
    forgetChild(poll, player);
    return "superseded";
  }
}

/**
 * Withdraws the vote when `answer` is undefined.
 * @type {(player: Player, answer?: Answer) => Promise<void>}
 */
async function submitAnswer(player, answer) {
  const { key } = player;
  const name = getPlayerName(key);
  expandedKey = undefined;
  requests.set(key, { status: "saving" });
  updatePage(`.card[data-key="${key}"] ${answer ? `[value="${answer}"]` : "button.link"}`);
  scrollToCard(key);
  try {
    const pageStatus = await (answer ? saveVote(player, answer) : withdrawVote(player));
    requests.delete(key);
    if (pageStatus) showPageStatus(pageStatus, name);
    else updatePage();
  } catch (error) {
    requests.set(key, { status: answer ? "vote-failed" : "withdrawal-failed", answer });
    if (hasStatus(error, 409)) poll.closed = true;
    if (hasStatus(error, 404)) await refreshPoll();
    updatePage(poll.closed ? ".closed-banner" : undefined);
    scrollToCard(key);
  }
}

/** @type {(poll: Poll) => string} */
function serializeDetails({ teamName, matchLabel, startsAt, players }) {
  return JSON.stringify([teamName, matchLabel, Date.parse(startsAt), players], ["key", "label"]);
}

async function refreshPoll() {
  if (isRefreshing || document.hidden) return;
  isRefreshing = true;
  try {
    const latestPoll = await fetchPoll(poll.id);
    if (!latestPoll || serializeDetails(latestPoll) !== serializeDetails(poll))
      replacePage(await fetchPage());
    if (latestPoll?.closed) poll.closed = true;
  } catch {
    // The page stays usable: the server validates the next vote.
  }
  isRefreshing = false;
  updatePage();
}

/**
 * Unlike a reload, this keeps `requests` and the writes that localStorage rejected.
 * @type {(page: Document) => void}
 */
function replacePage(page) {
  const cards = hasPoll() ? listCards() : [];
  const names = new Map(cards.map(({ player }) => [player.key, getPlayerName(player.key)]));
  document.title = page.title;
  document.body = page.body;
  if (!hasPoll()) return;
  poll = readPoll();
  for (const [key, name] of names) {
    if (!poll.players.some((player) => player.key === key)) showPageStatus("player-removed", name);
  }
}

/** @param {MouseEvent} event */
function handleClick({ target, detail }) {
  // The second tap of a double tap could land on a button that has just moved there.
  if (!(target instanceof Element) || detail > 1) return;
  const button = target.closest("button");
  const container = target.closest("[data-key]");
  const player = poll.players.find(({ key }) => key === container?.getAttribute("data-key"));
  if (!button || !player || requests.get(player.key)?.status === "saving") return;

  renderStatus(getElement(".page-status"));
  const { action } = button.dataset;
  if (action === "vote") submitAnswer(player, /** @type {Answer} */ (button.value));
  if (action === "withdraw") submitAnswer(player);
  if (action === "retry") submitAnswer(player, requests.get(player.key)?.answer);
  if (action === "expand") {
    expandedKey = expandedKey === player.key ? undefined : player.key;
    updatePage();
    container?.scrollIntoView({ block: "nearest" });
  }
}

document.addEventListener("click", handleClick);
document.addEventListener("visibilitychange", refreshPoll);
window.addEventListener("focus", refreshPoll);
updatePage();
