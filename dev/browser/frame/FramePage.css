.frame-page {
  --surface: light-dark(#fff, #211d23);
  --border: light-dark(#ebe4e9, #342e37);
  --text-secondary: light-dark(#645e68, #b0a9b4);
  --accent: light-dark(#bd346b, #f591b8);
  --phone-height: min(844px, 100vh - 52px);
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(280px, 1fr) auto minmax(0, 1fr);
  align-items: center;
  gap: clamp(16px, 3vw, 48px);
  min-width: 0;
  padding: 0 20px;
  background: linear-gradient(150deg, light-dark(#fbeef2, #1b1319), light-dark(#eceaf5, #11121a));
  color: light-dark(#1d1a20, #f5f2f6);
}

.phone {
  grid-area: 1 / 2;
  width: 390px;
  height: var(--phone-height);
  border: 10px solid #0c0b0e;
  border-radius: 58px;
  background: var(--surface);
  box-shadow:
    0 0 0 2px light-dark(#8d8892, #47424c),
    0 30px 70px rgb(40 10 30 / 28%);
}

.widget-panel {
  width: min-content;
  max-width: 100%;
  height: var(--phone-height);
  overflow: auto;
  border-radius: 28px;
}

@media (max-width: 1100px) {
  .widget-panel {
    display: none;
  }
}
