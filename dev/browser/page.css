html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

html {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
  user-select: none;
}

html[data-appearance='light'] {
  color-scheme: light;
}

html[data-appearance='dark'] {
  color-scheme: dark;
}

/* react-native-web sets its own font stack on every text element. */
body * {
  font-family: Inter, sans-serif !important;
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input:not([type='checkbox']),
textarea {
  outline: none;
}

/* In a browser, expo-checkbox adds a focusable input and a white square box, unlike on a phone. */
[role='checkbox'] input {
  display: none;
}

[role='checkbox'] input + div {
  border-radius: inherit;
}

[role='checkbox'] input:not(:checked) + div {
  background-color: transparent;
}

/* A phone keeps the layout of a covered screen. With display: none, FlashList would measure its
   rows as 0 pt high and mount hundreds of them. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
