import { defineKeywords, type Keywords } from "../input/keywords";

/** A full name, or the other half beside a first name column or a last name column. */
const NAME_HEADERS = defineKeywords(
  {
    en: "player name, players name, child name, childs name, full name, display name, name and surname, first and last name",
    es: "nombre completo, nombre y apellidos, nombre y apellido, nombre del jugador, apellidos y nombre, apellidos nombre",
    it: "nome e cognome, nome cognome, cognome e nome, cognome nome, nome giocatore, nominativo",
    fr: "nom complet, nom prenom, prenom nom, nom et prenom, prenom et nom, nom du joueur",
    de: "spielername, vor und nachname, name vorname, nachname vorname, vorname nachname",
    pt: "nome completo, nome do jogador, nome do atleta",
  },
  "name, names, nombre, nombres, nome, nom, player, players, child, athlete, member, member name, participant, jugador, jugadora, giocatore, giocatrice, calciatore, atleta, joueur, joueuse, spieler, spielerin, jogador, jogadora",
);

/** Name headers that state that the last name comes first. */
export const LAST_NAME_FIRST_HEADERS = defineKeywords({
  es: "apellidos y nombre, apellidos nombre",
  it: "cognome e nome, cognome nome",
  fr: "nom prenom, nom et prenom",
  de: "name vorname, nachname vorname",
});

const FIRST_NAME_HEADERS = defineKeywords({
  en: "player first name, child first name, first name, first names, first, given name, forename",
  es: "nombre de pila, primer nombre",
  fr: "prenom, prenoms",
  de: "vorname, rufname",
  pt: "primeiro nome, nome proprio",
});

const LAST_NAME_HEADERS = defineKeywords({
  en: "player last name, child last name, last name, last, surname, family name",
  es: "apellidos, apellido, primer apellido, apellido 1",
  it: "cognome",
  fr: "nom de famille",
  de: "nachname, familienname",
  pt: "sobrenome, apelido, apelidos, ultimo nome",
});

// A low-priority header may be a row counter beside the real column.
const SHIRT_NUMBER_HEADERS = defineKeywords(
  {
    en: "shirt number, shirt no, shirt #, jersey number, jersey no, jersey #, squad number, squad no, kit number, player number, uniform number",
    es: "dorsal, no dorsal, numero de camiseta",
    it: "numero di maglia, numero maglia, n maglia",
    fr: "numero de maillot, numero maillot, n maillot, no maillot, dossard",
    de: "trikotnummer, trikot nr, ruckennummer, rucken nr",
    pt: "numero da camisola, numero da camisa, no camisola",
  },
  "number, numero, nummer, no, nr, num, n, #, shirt, jersey, camiseta, maglia, maillot, trikot, camisola, camisa",
);

const POSITION_HEADERS = defineKeywords({
  en: "position, positions, pos",
  es: "posicion, demarcacion, puesto",
  it: "posizione, ruolo",
  fr: "poste",
  de: "spielposition",
  pt: "posicao",
});

const ROLE_HEADERS = defineKeywords({
  en: "team role, role, roles, group role, group roles, member type, type",
  es: "rol, cargo, funcion, tipo",
  it: "qualifica, incarico, ruolo",
  fr: "fonction, type de licence",
  de: "rolle, funktion",
  pt: "funcao",
});

const NON_PLAYER_HEADERS = defineKeywords({ en: "non player, is non player, staff, is staff" });

/** Never imported. These only show that a row is a header. */
const IGNORED_HEADERS = defineKeywords({
  en: "email, phone, mobile, age, date, date of birth, dob, parent",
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
  ["name", NAME_HEADERS],
  ["firstName", FIRST_NAME_HEADERS],
  ["lastName", LAST_NAME_HEADERS],
  ["shirtNumber", SHIRT_NUMBER_HEADERS],
  ["position", POSITION_HEADERS],
  ["role", ROLE_HEADERS],
  ["isNonPlayer", NON_PLAYER_HEADERS],
  ["ignored", IGNORED_HEADERS],
]);

export const STAFF_KEYWORDS = defineKeywords({
  en: "staff, coach, coaches, head coach, manager, managers, team manager, assistant, assistants, asst, physio, first aider, admin, administrator, volunteer, referee, parent, parents, guardian, non player",
  es: "entrenador, entrenadora, entrenadores, delegado, delegada, tecnico, tecnica, tecnicos, cuerpo tecnico, ayudante, preparador, fisio, fisioterapeuta, tutor",
  it: "allenatore, allenatrice, allenatori, mister, dirigente, dirigenti, accompagnatore, preparatore, genitore",
  fr: "entraineur, entraineuse, entraineurs, educateur, educatrice, educateurs, dirigeant, dirigeante, dirigeants, adjoint, encadrement, arbitre",
  de: "trainer, trainerin, co trainer, co trainerin, torwarttrainer, trainerteam, betreuer, betreuerin, mannschaftsverantwortlicher, eltern",
  pt: "treinador, treinadora, treinadores, adjunto, equipa tecnica, comissao tecnica, massagista, encarregado",
});

export const PLAYER_KEYWORDS = defineKeywords({
  en: "player, players, captain",
  es: "jugador, jugadora, jugadores, jugadoras, capitan, capitana",
  it: "giocatore, giocatrice, giocatori, giocatrici, atleta, capitano",
  fr: "joueur, joueuse, joueurs, joueuses, capitaine",
  de: "spieler, spielerin, spielerinnen, kapitan",
  pt: "jogador, jogadora, jogadores, jogadoras, atletas, capitao",
});

export const POSITION_KEYWORDS = defineKeywords({
  en: "goalkeeper, keeper, goalie, gk, defender, defence, defense, def, centre back, left back, right back, midfielder, midfield, mid, winger, forward, fwd, striker, attack, attacker, guard, centre, center, setter, cb, lb, rb, cm, cdm, lm, rm, lw, rw, cf, st, df, mf, fw",
  es: "portero, portera, defensa, lateral, central, centrocampista, medio, mediocentro, extremo, delantero, delantera, pivote",
  it: "portiere, difensore, terzino, attaccante",
  fr: "gardien, gardienne, defenseur, defenseure, milieu, ailier, attaquant, attaquante, pivot",
  de: "torwart, torhuter, torhuterin, abwehr, verteidiger, verteidigerin, mittelfeld, sturmerin, angriff",
  pt: "guarda redes, goleiro, goleira, defesa, zagueiro, avancado, avancada, atacante",
});

/** Words of a title, a section heading or a total. */
export const HEADING_KEYWORDS = defineKeywords({
  en: "squad, roster, call up, team, players, name, names, list, season, total, fc, subs, substitutes, goalkeepers, keepers, defenders, midfielders, forwards, strikers, thanks",
  es: "plantilla, equipo, jugadores, jugadoras, nombre, lista, temporada, convocatoria, porteros, defensas, centrocampistas, delanteros, gracias",
  it: "squadra, giocatori, giocatrici, nome, elenco, stagione, convocati, totale, portieri, difensori, centrocampisti, attaccanti, grazie",
  fr: "effectif, equipe, joueurs, joueuses, nom, prenom, liste, saison, gardiens, defenseurs, milieux, attaquants",
  de: "kader, mannschaft, spielerliste, jugend, vorname, gesamt, danke",
  pt: "plantel, equipa, jogadores, jogadoras, epoca, convocados, defesas, medios, avancados, obrigado",
});
