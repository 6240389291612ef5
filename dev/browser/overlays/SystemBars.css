html.has-system-bars {
  --status-bar-height: 50px;
  --home-bar-height: 34px;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures them. */
.has-system-bars body > [style*='safe-area-inset'] {
  padding: var(--status-bar-height) 0 var(--home-bar-height) !important;
}

.system-bars > * {
  position: fixed;
  /* Above the Modal of react-native-web. */
  z-index: 10000;
  color: light-dark(#111114, #f5f5f7);
  pointer-events: none;
}

/* The camera screen is black in both color schemes. */
.has-system-bars:has(video) .system-bars > * {
  color: #f5f5f7;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  box-sizing: border-box;
  height: var(--status-bar-height);
  padding: 6px 28px 0 42px;
}

.status-bar::before {
  content: '9:41';
  font-size: 16px;
  font-weight: 600;
}

.home-bar {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
