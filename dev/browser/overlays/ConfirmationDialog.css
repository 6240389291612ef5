.confirmation {
  box-sizing: border-box;
  width: 304px;
  padding: 22px 16px 16px;
  border: 0;
  border-radius: 30px;
  background: light-dark(#f9f9fb, #29292d);
  color: light-dark(#111114, #f5f5f7);
  box-shadow: 0 20px 60px rgb(0 0 0 / 25%);
  overflow-wrap: anywhere;
}

.confirmation::backdrop {
  background: rgb(0 0 0 / 35%);
}

.confirmation h2 {
  margin: 0 8px;
  font-size: 17px;
  font-weight: 600;
  line-height: 22px;
}

.confirmation p {
  margin: 6px 8px 0;
  color: light-dark(#55555c, #bcbcc4);
  font-size: 15px;
  line-height: 20px;
  white-space: pre-line;
}

.confirmation-actions {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px;
  margin-top: 20px;
}

.confirmation button {
  flex: 1 1 auto;
  min-width: calc(50% - 4px);
  min-height: 48px;
  padding: 0 14px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#e8e8ec, #3c3c42);
  color: inherit;
  font-size: 16px;
  font-weight: 600;
  cursor: pointer;
}

.confirmation button:active {
  opacity: 0.7;
}

.confirmation button.primary {
  background: #0a66d8;
  color: #fff;
}

.confirmation button.destructive {
  color: light-dark(#c01527, #ff9c96);
}
