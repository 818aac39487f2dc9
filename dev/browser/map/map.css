/* What tiles, lines and markers need. Leaflet's own stylesheet links images, which Metro cannot. */
.leaflet-container {
  overflow: hidden;
  touch-action: none;
  user-select: none;
  cursor: grab;
}

.leaflet-pane,
.leaflet-pane > *,
.leaflet-tile-container,
.leaflet-tile {
  position: absolute;
  inset: 0 auto auto 0;
  pointer-events: none;
}

/* Panes then stack in the order that Leaflet adds them. */
.leaflet-pane {
  isolation: isolate;
}

.leaflet-interactive {
  pointer-events: auto;
  cursor: pointer;
}

.leaflet-tile:not(.leaflet-tile-loaded) {
  visibility: hidden;
}

.leaflet-zoom-animated {
  transform-origin: top left;
}

.leaflet-zoom-anim .leaflet-zoom-animated {
  transition: transform 250ms ease-out;
}

[data-dimmed='true'] .leaflet-tile-pane {
  filter: brightness(0.45);
}

[data-dimmed='true'] {
  background: rgb(0 0 0 / 55%);
}
