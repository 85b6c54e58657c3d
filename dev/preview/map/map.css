.map-host,
.map-host .map-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
  font: inherit;
  background: #c6e4f7;
}

.map-marker {
  position: absolute;
  display: flex;
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  text-align: start;
  pointer-events: none;
}
button.map-marker {
  cursor: pointer;
  pointer-events: auto;
}

/* The area inside the map's padding. */
.map-notes {
  position: absolute;
  pointer-events: none;
}
