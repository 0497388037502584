export { MatchListScreen as default } from "../../src/features/matches/match-list-screen";
