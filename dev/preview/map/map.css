.map-host,
.map-host .map-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
  font: inherit;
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
/* Leaflet's own rule would raise an SVG above the text that follows it. */
.leaflet-map-pane .map-marker svg {
  z-index: auto;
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
.map-logo,
.map-note {
  position: absolute;
  padding: 1px 8px;
  border-radius: 12px;
  background: rgb(15 23 42 / 68%);
  color: #fff;
  font-size: 11px;
  line-height: 16px;
  white-space: nowrap;
}
/* Where Google Maps draws its logo. */
.map-logo {
  bottom: 6px;
  left: 8px;
  font-size: 9px;
}
.map-note {
  top: 72px;
  left: 50%;
  translate: -50%;
  padding: 3px 10px;
}

.map-place-name {
  font-size: 12px;
  font-weight: 500;
  text-align: center;
}
