export { NewMatchScreen as default } from "../../src/features/matches/new-match-screen";
