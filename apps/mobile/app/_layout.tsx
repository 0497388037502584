export { CrashScreen as ErrorBoundary } from "../src/shell/crash-screen";
export { RootNavigator as default } from "../src/shell/root-navigator";

/** Keeps the tabs below a screen that a link opens, so that it has a way back. */
export const unstable_settings = { anchor: "(tabs)" };
