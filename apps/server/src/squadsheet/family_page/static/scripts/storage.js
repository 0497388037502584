/**
 * @import { Answer, Player, Poll } from "./api.js"
 * @typedef {{ answer: Answer, updatedAt: string, startsAt: string }} StoredVote
 */

/**
 * Writes that localStorage rejected, kept until the page closes.
 * @type {Map<string, string | null>}
 */
const unsavedItems = new Map();

/** @type {(poll: Poll, player: Player) => boolean} */
export function isChildRemembered(poll, player) {
  return readItem(getChildKey(poll, player)) !== null;
}

/** @type {(poll: Poll, player: Player) => StoredVote | null} */
export function loadVote(poll, player) {
  try {
    const vote = JSON.parse(readItem(getVoteKey(poll, player)) ?? "null");
    return ["available", "unavailable"].includes(vote?.answer) ? vote : null;
  } catch {
    return null;
  }
}

/** @type {(poll: Poll, player: Player, vote: StoredVote) => void} */
export function rememberChild(poll, player, vote) {
  writeItem(getChildKey(poll, player), "true");
  writeItem(getVoteKey(poll, player), JSON.stringify(vote));
}

/** @type {(poll: Poll, player: Player) => void} */
export function forgetChild(poll, player) {
  writeItem(getChildKey(poll, player), null);
  writeItem(getVoteKey(poll, player), null);
}

/** @type {(poll: Poll, player: Player) => string} */
function getChildKey(poll, player) {
  // Player keys differ in every poll.
  return JSON.stringify(["child", poll.teamName, player.label]);
}

/** @type {(poll: Poll, player: Player) => string} */
function getVoteKey(poll, player) {
  return JSON.stringify(["vote", poll.id, player.key]);
}

/** @type {(key: string) => string | null} */
function readItem(key) {
  if (unsavedItems.has(key)) return unsavedItems.get(key) ?? null;
  try {
    return localStorage.getItem(key);
  } catch {
    return null;
  }
}

/** @type {(key: string, value: string | null) => void} */
function writeItem(key, value) {
  try {
    if (value === null) localStorage.removeItem(key);
    else localStorage.setItem(key, value);
    unsavedItems.delete(key);
  } catch {
    unsavedItems.set(key, value);
  }
}
