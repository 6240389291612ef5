.notification {
  position: fixed;
  /* Above the Modal of react-native-web. */
  z-index: 10000;
  inset: calc(var(--status-bar-height, 4px) + 4px) 8px auto;
  display: grid;
  grid-template-columns: 1fr 44px;
  overflow: hidden;
  border-radius: 24px;
  background: light-dark(#fbfbfd, #303035);
  color: light-dark(#111114, #f5f5f7);
  box-shadow: 0 12px 40px rgb(0 0 0 / 25%);
}

.notification button {
  min-height: 44px;
  border: 0;
  background: none;
  color: inherit;
  font-size: 15px;
  line-height: 20px;
  cursor: pointer;
}

.notification button:active {
  opacity: 0.6;
}

.notification-content {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 0 14px 14px;
  text-align: start;
  overflow-wrap: anywhere;
}

.notification-content strong {
  display: block;
  font-weight: 600;
}

.notification-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 10px;
  background: #bd346b;
  color: #fff;
}

.notification-dismiss {
  display: grid;
  place-items: center;
}

.notification .notification-action {
  grid-column: 1 / -1;
  border-top: 1px solid light-dark(#e3e3e8, #45454c);
  font-weight: 600;
}
