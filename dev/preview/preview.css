/* A browser centres the text in a button, and a phone does not. */
button {
  text-align: inherit;
}

dialog {
  max-width: 80vw;
  border: 0;
  border-radius: 16px;
  font: 14px system-ui;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

/* react-native-web ignores `thumbColor` while a switch is on, and a phone does not. */
div:has(+ input[role="switch"]) {
  background-color: #fff !important;
}
