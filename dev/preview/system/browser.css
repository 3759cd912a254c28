.browser {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 44px 16px 16px;
  overflow: auto;
}

.browser input {
  padding: 12px 18px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#eceef2, #303236);
  font: inherit;
}

.browser h1 {
  margin: 32px 0 12px;
  font-size: 22px;
  font-weight: 500;
  overflow-wrap: anywhere;
}

.browser button {
  padding: 8px 0;
  border: 0;
  background: none;
  color: light-dark(#0b57d0, #a8c7fa);
  font: inherit;
  text-align: start;
  cursor: pointer;
}
