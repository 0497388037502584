export * from "./call-up-draft";
export * from "./call-up-form";
export * from "./meeting-time";
export * from "./publish-call-up";
