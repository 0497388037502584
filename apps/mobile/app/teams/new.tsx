export { NewTeamScreen as default } from "../../src/features/teams/editor/new-team-screen";
