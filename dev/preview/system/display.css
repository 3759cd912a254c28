#root[data-hidden] {
  visibility: hidden;
}

.display {
  position: fixed;
  inset: 0;
  z-index: 1;
  pointer-events: none;
}

.display > * {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  pointer-events: auto;
}

.display.off {
  z-index: 10001;
  background: #000;
  pointer-events: auto;
}

.app-window {
  color-scheme: light dark;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border: 0;
  outline: 1px solid light-dark(#d9dbdf, #3b3e44);
  background: light-dark(#ffffff, #1c1d20);
  color: light-dark(#1b1c1e, #e8e9eb);
  font:
    15px/1.4 system-ui,
    sans-serif;
}

.app-window > h1 {
  margin: 0;
  font-size: 28px;
  font-weight: 500;
}

.native-cover {
  padding: 24px;
  background: light-dark(#f4f2ee, #0e0d0c);
  text-align: center;
}

.native-cover button {
  min-width: 200px;
  min-height: 52px;
  margin-top: 16px;
  border: 0;
  border-radius: 26px;
  background: light-dark(#141414, #ededec);
  color: light-dark(#fdfdfc, #0e0e0e);
  font: inherit;
}

.launcher {
  display: grid;
  grid-template-columns: repeat(4, 76px);
  gap: 20px 4px;
}

.launcher button {
  display: grid;
  justify-items: center;
  align-content: start;
  gap: 6px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font-size: 12px;
  cursor: pointer;
}

.launcher span {
  width: 52px;
  border-radius: 50%;
  background: light-dark(#d3e3fd, #34466b);
  font-size: 22px;
  line-height: 52px;
}

/*
 * A screen lower in the stack keeps its layout, as on Android. Without a height, each row of its virtualized list
 * would count as visible and be rendered.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
