/** In a window narrower than 900 px the app fills the window, as it does on a phone or tablet. */
export const PHONE_FRAME_CSS = `
.workspace,
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}
.phone {
  position: relative;
  flex-direction: column;
  overflow: clip;
}
.phone * {
  scrollbar-width: none;
}
/* On a phone, a multiline input grows with its text. */
.phone textarea {
  field-sizing: content;
}
/* On a phone, measureLayout ignores the scroll offset. In a browser it does so only for a scroll
   view that is not an offset parent. The draggable list depends on it. */
[data-testid='draggable-list'] {
  position: static !important;
  transform: none !important;
}
.control-panel {
  display: none;
}
.print-error {
  position: fixed;
  inset: 0 0 auto;
  margin: 0;
  padding: 12px 16px;
  background: #b42f2f;
  color: #fff;
  font: 14px system-ui;
}

@media (min-width: 900px) {
  .workspace {
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #8892a3;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 32px;
    box-shadow: 0 0 0 8px #1b2432;
  }
  .control-panel {
    display: grid;
    gap: 12px;
    width: 280px;
    max-height: 90vh;
    padding: 16px;
    overflow: auto;
    border-radius: 16px;
    background: #fff;
    color: #1b2432;
    font: 14px system-ui;
  }
  .control-panel h2 {
    margin: 0;
    font-size: 16px;
  }
  .control-panel fieldset {
    display: grid;
    gap: 8px;
    min-width: 0;
    border: 1px solid #d5dde9;
    border-radius: 8px;
  }
  .control-panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }
}
`;
