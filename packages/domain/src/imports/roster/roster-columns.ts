import { defineKeywords, isKeyword, type Keywords, toComparisonKey } from "../input/keywords";
import type { ColumnHeaders, HeaderRanks } from "../input/table";

/** Marks a name header as the player's: "Child's first name", "Nombre y apellidos del jugador/a". */
const PLAYER_QUALIFIERS = [
  ...defineKeywords({
    en: "player, players, child, childs, athlete, athletes, participant, participants, of player, of child",
    es: "jugador, jugador a, del jugador, del jugador a, de la jugadora, del nino, del nino a, del hijo, del hijo a",
    it: "giocatore, del giocatore, atleta, dell atleta, bambino, del bambino, del bambino a, del figlio",
    fr: "joueur, du joueur, de la joueuse, enfant, de l enfant",
    de: "spieler, des spielers, kind, des kindes",
    pt: "do jogador, do atleta, da crianca, do filho",
  }).keys(),
];

const CHILD_HEADERS = defineKeywords({ en: "child", fr: "enfant", de: "kind" });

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

const LAST_NAME_FIRST_HEADERS = defineKeywords({
  es: "apellidos y nombre, apellidos nombre",
  it: "cognome e nome, cognome nome",
  fr: "nom prenom, nom et prenom",
  de: "name vorname, nachname vorname",
});

const FIRST_NAME_HEADERS = defineKeywords({
  en: "first name, first names, first, given name, forename",
  es: "nombre de pila, primer nombre",
  fr: "prenom, prenoms",
  de: "vorname, rufname",
  pt: "primeiro nome, nome proprio",
});

const LAST_NAME_HEADERS = defineKeywords({
  en: "last name, last, surname, family name",
  es: "apellidos, apellido, primer apellido, 1er apellido, 1o apellido, apellido 1",
  it: "cognome",
  fr: "nom de famille",
  de: "nachname, familienname",
  pt: "sobrenome, apelido, apelidos, ultimo nome",
});

// A low-priority header may be a row counter beside the real column.
const SHIRT_NUMBER_HEADERS = defineKeywords(
  {
    en: "shirt number, shirt no, shirt #, jersey number, jersey no, jersey #, squad number, squad no, squad #, kit number, kit no, kit #, preferred shirt number, player shirt number, player jersey number, player number, uniform number, uniform #",
    es: "dorsal, no dorsal, numero de camiseta",
    it: "numero di maglia, numero maglia, n maglia",
    fr: "numero de maillot, numero maillot, n maillot, no maillot, dossard",
    de: "trikotnummer, trikot nr, ruckennummer, rucken nr",
    pt: "numero da camisola, numero da camisa, no da camisola, no camisola",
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

/** Matches each of `headers` together with one of `PLAYER_QUALIFIERS`. */
function qualifyHeaders(headers: Keywords): HeaderRanks {
  return {
    get: (key) =>
      PLAYER_QUALIFIERS.filter((qualifier) => key.includes(qualifier))
        .map((qualifier) => headers.get(key.replace(qualifier, "")))
        .find((rank) => rank !== undefined),
  };
}

function isQualifiedHeader(header: string, headers: Keywords): boolean {
  return qualifyHeaders(headers).get(toComparisonKey(header)) !== undefined;
}

export function isChildNameHeader(header: string): boolean {
  return isKeyword(header, CHILD_HEADERS) || isQualifiedHeader(header, NAME_HEADERS);
}

export function isLastNameFirstHeader(header: string): boolean {
  return (
    isKeyword(header, LAST_NAME_FIRST_HEADERS) || isQualifiedHeader(header, LAST_NAME_FIRST_HEADERS)
  );
}

export const ROSTER_COLUMNS: ColumnHeaders<RosterField> = [
  // Beside one of these four, a plain name column holds the parent who filled in a form.
  ["name", qualifyHeaders(NAME_HEADERS)],
  ["name", CHILD_HEADERS],
  ["firstName", qualifyHeaders(FIRST_NAME_HEADERS)],
  ["lastName", qualifyHeaders(LAST_NAME_HEADERS)],
  ["name", NAME_HEADERS],
  ["firstName", FIRST_NAME_HEADERS],
  ["lastName", LAST_NAME_HEADERS],
  ["shirtNumber", SHIRT_NUMBER_HEADERS],
  ["position", POSITION_HEADERS],
  ["role", ROLE_HEADERS],
  ["isNonPlayer", NON_PLAYER_HEADERS],
  ["ignored", IGNORED_HEADERS],
];
