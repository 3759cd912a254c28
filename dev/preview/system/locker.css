.locker {
  position: absolute;
  inset: 0;
  align-content: center;
  padding: 24px;
  background: #7a0c0c;
  color: #ffffff;
  text-align: center;
}

.locker-banner {
  color-scheme: light dark;
  position: fixed;
  top: 40px;
  left: 50%;
  z-index: 2;
  display: flex;
  width: max-content;
  max-width: calc(100% - 16px);
  translate: -50%;
  border-radius: 26px;
  background: light-dark(#141414, #ededec);
}

.locker-banner button {
  min-width: 52px;
  padding: 10px 0;
  border: 0;
  background: none;
  color: light-dark(#fdfdfc, #0e0e0e);
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.locker-banner button:first-child {
  padding-left: 24px;
  text-align: left;
}

.locker-banner strong {
  display: block;
  font-size: 15px;
}
