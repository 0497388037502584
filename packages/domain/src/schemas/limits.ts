export const MAX_SHIRT_NUMBER = 99;

/** Keeps a player label and a match label within the server's 200 characters. */
export const MAX_NAME_LENGTH = 80;

export const MAX_NOTE_LENGTH = 1000;

/** The server's limit of players in one poll. */
export const MAX_ACTIVE_PLAYER_COUNT = 100;

/** The server's limit for `startsAt`. */
export const MAX_DAYS_AHEAD = 730;
