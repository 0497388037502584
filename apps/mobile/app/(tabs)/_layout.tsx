export { TabNavigator as default } from "../../src/shell/tab-navigator";
