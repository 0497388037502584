export { act, fireEvent, screen, waitFor, within } from "expo-router/testing-library";

export { renderApp } from "./render-app";
export * from "./user-actions";
