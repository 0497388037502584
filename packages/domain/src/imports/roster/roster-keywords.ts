import { defineKeywords } from "../input/keywords";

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
  de: "torwart, tw, torhuter, torhuterin, abwehr, verteidiger, verteidigerin, mittelfeld, sturmerin, angriff",
  pt: "guarda redes, goleiro, goleira, defesa, zagueiro, meia, avancado, avancada, atacante",
});

/** Words of a title, a section heading or a total. */
export const HEADING_KEYWORDS = defineKeywords({
  en: "squad, roster, call up, team, players, name, names, player list, the list, season, total, fc, subs, substitutes, goalkeepers, keepers, defenders, midfielders, forwards, strikers",
  es: "plantilla, equipo, jugadores, jugadoras, nombre, lista, temporada, convocatoria, porteros, defensas, centrocampistas, delanteros",
  it: "squadra, giocatori, giocatrici, nome, elenco, stagione, convocati, totale, portieri, difensori, centrocampisti, attaccanti",
  fr: "effectif, equipe, joueurs, joueuses, nom, prenom, liste, saison, gardiens, defenseurs, milieux, attaquants",
  de: "unser kader, der kader, mannschaft, spielerliste, jugend, vorname, gesamt",
  pt: "plantel, equipa, jogadores, jogadoras, epoca, convocados, defesas, medios, avancados",
});

/** A heading only on its own, as each is also a name or initials: "Anna List", "Abdel Kader". */
export const STANDALONE_HEADING_KEYWORDS = defineKeywords({
  en: "list",
  de: "kader, tor, sturm",
  pt: "gr",
});

/** The first words of a message's greeting or sign-off. */
export const GREETING_KEYWORDS = defineKeywords({
  en: "hi, hello, hey, dear, good morning, good afternoon, good evening, morning, please, thanks, thank you, many thanks, cheers, see you, regards, kind regards, best wishes",
  es: "hola, buenas, buenos dias, gracias, muchas gracias, saludos, un saludo, un abrazo, nos vemos",
  it: "ciao, buongiorno, buonasera, grazie, saluti, a presto",
  fr: "bonjour, bonsoir, salut, merci, sportivement, cordialement, a bientot, bonne journee, bonne soiree",
  de: "hallo, moin, servus, liebe, guten, danke, vielen dank, gruss, viele grusse, sportliche grusse, lg, vg, bis",
  pt: "ola a, ola pessoal, bom dia, boa tarde, boa noite, obrigado, obrigada, abraco, um abraco, cumprimentos",
});
