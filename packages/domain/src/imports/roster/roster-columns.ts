import { defineKeywords, type Keywords, mergeKeywords } from "../input/keywords";

/** Beside one of these, a plain name column holds the parent who filled in a form. */
export const CHILD_NAME_HEADERS = defineKeywords({
  en: "player name, players name, player full name, players full name, name of player, child name, childs name, child full name, childs full name, name of child, child",
  es: "nombre del jugador, nombre de la jugadora, nombre del jugador a, nombre del nino, nombre del nino a, nombre del hijo, nombre del hijo a",
  it: "nome giocatore, nome del giocatore, nome atleta, nome del bambino, nome bambino, nome del figlio",
  fr: "nom du joueur, nom de la joueuse, nom de l enfant, enfant",
  de: "spielername, name des spielers, name des kindes, name kind, kind",
  pt: "nome do jogador, nome do atleta, nome da crianca, nome do filho",
});

/** A full name, or the other half beside a first name column or a last name column. */
const NAME_HEADERS = defineKeywords(
  {
    en: "full name, display name, name and surname, first and last name",
    es: "nombre completo, nombre y apellidos, nombre y apellido, apellidos y nombre, apellidos nombre",
    it: "nome e cognome, nome cognome, cognome e nome, cognome nome, nominativo",
    fr: "nom complet, nom prenom, prenom nom, nom et prenom, prenom et nom",
    de: "vor und nachname, name vorname, nachname vorname, vorname nachname",
    pt: "nome completo",
  },
  "name, names, nombre, nombres, nome, nom, player, players, athlete, member, member name, participant, jugador, jugadora, giocatore, giocatrice, calciatore, atleta, joueur, joueuse, spieler, spielerin, jogador, jogadora",
);

/** Name headers that state that the last name comes first. */
export const LAST_NAME_FIRST_HEADERS = defineKeywords({
  es: "apellidos y nombre, apellidos nombre",
  it: "cognome e nome, cognome nome",
  fr: "nom prenom, nom et prenom",
  de: "name vorname, nachname vorname",
});

const FIRST_NAME_HEADERS = defineKeywords({
  en: "player first name, players first name, child first name, childs first name, first name, first names, first, given name, forename",
  es: "nombre de pila, primer nombre",
  fr: "prenom du joueur, prenom de l enfant, prenom, prenoms",
  de: "vorname des kindes, vorname kind, vorname, rufname",
  pt: "primeiro nome, nome proprio",
});

const LAST_NAME_HEADERS = defineKeywords({
  en: "player last name, players last name, player surname, players surname, child last name, childs last name, child surname, childs surname, last name, last, surname, family name",
  es: "apellidos del jugador, apellidos, apellido, primer apellido, 1er apellido, 1o apellido, apellido 1",
  it: "cognome giocatore, cognome del giocatore, cognome atleta, cognome del bambino, cognome bambino, cognome",
  fr: "nom de famille",
  de: "nachname des kindes, nachname kind, nachname, familienname",
  pt: "sobrenome, apelido, apelidos, ultimo nome",
});

// A low-priority header may be a row counter beside the real column.
const SHIRT_NUMBER_HEADERS = defineKeywords(
  {
    en: "shirt number, shirt no, shirt #, jersey number, jersey no, jersey #, squad number, squad no, squad #, kit number, kit no, kit #, preferred shirt number, player number, uniform number, uniform #",
    es: "dorsal, no dorsal, numero de camiseta",
    it: "numero di maglia, numero maglia, n maglia",
    fr: "numero de maillot, numero maillot, n maillot, no maillot, dossard",
    de: "trikotnummer, trikot nr, ruckennummer, rucken nr",
    pt: "numero da camisola, numero da camisa, no camisola",
  },
  "number, numero, nummer, no, nr, num, n, #, shirt, jersey, camiseta, maglia, maillot, trikot, camisola, camisa",
);

const POSITION_HEADERS = defineKeywords({
  en: "position, positions, pos, preferred position, primary position, main position",
  es: "posicion, demarcacion, puesto",
  it: "posizione, ruolo",
  fr: "poste",
  de: "spielposition",
  pt: "posicao",
});

const ROLE_HEADERS = defineKeywords(
  {
    en: "team role, role, roles, group role, group roles, member type",
    es: "rol, cargo, funcion, tipo de licencia, tipo licencia",
    it: "qualifica, incarico, tipo tesseramento, ruolo",
    fr: "fonction, type de licence, type licence",
    de: "rolle, funktion",
    pt: "funcao",
  },
  "type, tipo, status",
);

const NON_PLAYER_HEADERS = defineKeywords({ en: "non player, is non player, staff, is staff" });

/** Never imported. These only show that a row is a header. */
const IGNORED_HEADERS = defineKeywords({
  en: "email, phone, mobile, age, date, date of birth, dob, parent, timestamp",
  es: "correo, telefono, edad, fecha, fecha de nacimiento",
  it: "cellulare, eta, data, data di nascita",
  fr: "telephone, courriel, date de naissance",
  de: "telefon, alter, datum, geburtsdatum",
  pt: "telefone, telemovel, idade, data de nascimento",
});

export type RosterField =
  | "name"
  | "firstName"
  | "lastName"
  | "shirtNumber"
  | "position"
  | "role"
  | "isNonPlayer"
  | "ignored";

export const ROSTER_COLUMNS = new Map<RosterField, Keywords>([
  ["name", mergeKeywords(CHILD_NAME_HEADERS, NAME_HEADERS)],
  ["firstName", FIRST_NAME_HEADERS],
  ["lastName", LAST_NAME_HEADERS],
  ["shirtNumber", SHIRT_NUMBER_HEADERS],
  ["position", POSITION_HEADERS],
  ["role", ROLE_HEADERS],
  ["isNonPlayer", NON_PLAYER_HEADERS],
  ["ignored", IGNORED_HEADERS],
]);
