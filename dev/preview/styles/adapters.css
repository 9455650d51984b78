.camera-view,
.map-view,
.map-view > * {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.camera-view {
  background: #2a2024 url('/camera-view.svg') center / 900px no-repeat;
}

.map-view {
  /* Keeps the z-index values of Leaflet's panes from covering the app's views. */
  isolation: isolate;

  &[data-interactive='false'],
  &[data-interactive='false'] * {
    pointer-events: none !important;
  }

  .leaflet-container {
    background: none;
  }
}

.map-marker > div {
  display: flex;
  flex-direction: column;
  height: 100%;

  svg {
    z-index: auto;
  }
}
