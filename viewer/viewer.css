/* ViewerApp sets each colour variable from the app's theme. */

@font-face {
  font-family: 'MaterialIcons-Regular';
  font-display: block;
  src: url('../node_modules/@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

:root {
  --floating-shadow: 0 2px 10px rgb(15 23 42 / 22%);
  --sheet-radius: 24px;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
}
.text-column {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.message-page {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--brand);
}
.message-header {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 6dvh 24px;
}
.message-sheet {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: 16px 20px 24px;
  border-radius: var(--sheet-radius) var(--sheet-radius) 0 0;
  background: var(--surface);
  word-break: break-word;
}

.trip-page {
  display: grid;
  grid-template: 'header' auto 'map' minmax(200px, 1fr) 'panel' auto / minmax(0, 1fr);
  min-height: 100dvh;
}
.trip-header {
  display: flex;
  grid-area: header;
  align-items: center;
  gap: 10px;
  z-index: 1;
  padding: 11px 16px;
  background: var(--brand);
}
.time-left {
  display: flex;
  margin-left: auto;
}
.boat-panel {
  display: flex;
  grid-area: panel;
  flex-direction: column;
  gap: 14px;
  z-index: 1;
  padding: 18px 16px 16px;
  border-radius: var(--sheet-radius) var(--sheet-radius) 0 0;
  background: var(--surface);
  box-shadow:
    0 -1px 0 var(--outline),
    var(--floating-shadow);
}
.boat-heading {
  display: flex;
  align-items: center;
  gap: 12px;
}
.coordinates-row {
  display: flex;
  align-items: center;
  padding: 4px 4px 4px 14px;
  border-radius: 12px;
  background: var(--surface-muted);
}

/* The map continues under the panel's rounded corners. */
.map {
  --panel-overlap: var(--sheet-radius);
  --covered-width: 0px;
  position: relative;
  grid-area: map;
  margin-bottom: calc(-1 * var(--panel-overlap));
}
.map .map-canvas {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: none;
}
.map-controls {
  position: absolute;
  top: 12px;
  right: 12px;
  display: grid;
  gap: 8px;
}
.zoom-controls {
  display: contents;
}
.map-credit {
  position: absolute;
  bottom: calc(var(--panel-overlap) + 8px);
  left: 12px;
  display: grid;
  max-width: calc(100% - 24px);
  padding: 2px 8px;
  border-radius: 10px;
  background: var(--surface);
}
.marker-content {
  width: max-content;
  transform: translateX(-50%);
}
.boat-marker {
  display: grid;
  justify-items: center;
}
.boat-label {
  display: grid;
  grid-template-columns: fit-content(92px) max-content;
  gap: 4px;
  margin-top: -6px;
  padding: 0 8px;
  border: 1px solid var(--outline);
  border-radius: 999px;
  background: var(--surface);
  box-shadow: var(--floating-shadow);
}

/* A small phone has no room for these buttons beside the boat. */
@media (max-width: 639px) and (max-height: 699px) {
  .zoom-controls {
    display: none;
  }
}

/* A wide window: the header and the panel form one card over the map. */
@media (min-width: 640px) {
  .message-page {
    align-items: center;
    justify-content: center;
    padding-bottom: 10dvh;
  }
  .message-sheet {
    flex: none;
    width: 440px;
    min-height: 320px;
    border-radius: var(--sheet-radius);
  }
  .trip-page {
    grid-template:
      '. . .' 16px '. header .' auto '. panel .' auto '. . .' minmax(16px, 1fr)
      / 16px 360px 1fr;
  }
  .trip-header {
    border-radius: 16px 16px 0 0;
    box-shadow: var(--floating-shadow);
  }
  .boat-panel {
    border: 1px solid var(--outline);
    border-top: 0;
    border-radius: 0 0 16px 16px;
  }
  .map {
    --panel-overlap: 0px;
    /* Read by the camera, which keeps the boat out from under the card. */
    --covered-width: 376px;
    grid-area: 1 / 1 / -1 / -1;
  }
  .map-controls {
    top: 16px;
    right: 16px;
  }
  .map-credit {
    right: 12px;
    left: auto;
  }
}
