export { TeamListScreen as default } from "../../src/features/teams/list/team-list-screen";
