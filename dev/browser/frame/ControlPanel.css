.control-panel {
  justify-self: end;
  box-sizing: border-box;
  width: 280px;
  max-height: 100%;
  padding: 24px 0;
  overflow-y: auto;
  font-size: 14px;
}

.control-panel h1 {
  margin: 0 4px;
  font-size: 32px;
}

.control-panel > p {
  margin: 6px 4px 0;
  color: var(--text-secondary);
  line-height: 20px;
}

.control-panel fieldset {
  display: grid;
  gap: 1px;
  min-width: 0;
  margin: 22px 0 0;
  padding: 0;
  border: 0;
}

.control-panel fieldset:disabled {
  opacity: 0.6;
}

.control-panel legend {
  padding: 0 4px 8px;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 600;
}

.control-panel legend ~ * {
  display: flex;
  align-items: center;
  justify-content: space-between;
  box-sizing: border-box;
  min-height: 46px;
  margin: 0;
  padding: 12px 16px;
  border: 0;
  border-radius: 0;
  background: var(--surface);
  color: inherit;
  font-size: inherit;
  font-weight: 500;
  line-height: 20px;
  outline-offset: -2px;
  resize: none;
}

.control-panel legend + * {
  border-radius: 16px 16px 0 0;
}

.control-panel legend ~ :last-child {
  border-radius: 0 0 16px 16px;
}

.control-panel button {
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}

.control-panel button:hover {
  background: color-mix(in srgb, var(--accent) 6%, var(--surface));
}

.control-panel select {
  border: 0;
  background: var(--surface);
  color: var(--text-secondary);
  font-size: inherit;
  text-align: end;
  cursor: pointer;
}

.control-panel input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--accent);
}
