@font-face {
  font-family: 'MaterialIcons-Regular';
  src: url('../../node_modules/@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

body {
  margin: 0;
  background: #e2e8f0;
  color: #0f172a;
  font:
    14px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}
#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  overflow: clip;
  isolation: isolate;
  border-radius: 44px;
  box-shadow:
    0 0 0 10px #0f172a,
    0 24px 60px rgb(15 23 42 / 35%);
}
/* A phone draws no focus ring around a text field, and no permanent scroll bars. */
.phone :is(input, textarea) {
  outline: none;
}
.phone * {
  scrollbar-width: none;
}

.status-bar,
.home-indicator {
  position: absolute;
  pointer-events: none;
}
.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 30px;
  font-size: 14px;
  font-weight: 500;
}
.status-bar.light {
  color: #fff;
}
.status-icons {
  font-family: 'MaterialIcons-Regular';
}
.home-indicator {
  bottom: 8px;
  left: calc(50% - 64px);
  width: 128px;
  height: 5px;
  border-radius: 3px;
  background: #94a3b8;
}

.date-input {
  padding: 14px;
  font: inherit;
  font-size: 16px;
  border: 1px solid #94a3b8;
  border-radius: 12px;
  background: none;
}
.date-input.dark {
  color-scheme: dark;
}

@media (max-width: 799px) {
  .phone {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
}
