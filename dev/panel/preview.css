/* Otherwise a horizontal swipe can trigger the browser's back navigation. */
html,
body {
  overscroll-behavior: none;
}

/* In a wide window the body is the phone frame. Its transform confines modals to it. */
@media (min-width: 800px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #16191a;
  }

  html body {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border-radius: 24px;
    box-shadow:
      0 0 0 8px #000,
      0 0 0 9px #555;
    transform: translateZ(0);
    contain: paint;
  }
}

.panel {
  width: 320px;
  max-height: 92vh;
  overflow-y: auto;
  color: #e4e4e4;
  color-scheme: dark;
  font:
    14px/1.5 Vazirmatn_400Regular,
    sans-serif;
}

.panel h2 {
  margin: 20px 0 8px;
  font-size: 15px;
}

.panel label {
  display: flex;
  justify-content: space-between;
  margin: 10px 0;
}

.panel select,
.panel input {
  width: 170px;
}

.panel .entry {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin: 4px 0;
  padding: 8px;
  border: 0;
  border-radius: 6px;
  background: #262b2d;
  font: inherit;
  text-align: start;
  white-space: pre-wrap;
  unicode-bidi: plaintext;
}
