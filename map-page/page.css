@import 'maplibre-gl/dist/maplibre-gl.css';

@font-face {
  font-family: 'Inter Regular';
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: 'Inter SemiBold';
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--land, transparent);
  user-select: none;
  -webkit-touch-callout: none;
}

.maplibregl-canvas:focus:not(:focus-visible) {
  outline: none;
}

.foreground-marker {
  pointer-events: none;
}

.foreground-marker svg {
  display: block;
  overflow: visible;
}

.loops {
  position: absolute;
  width: 100%;
  height: 100%;
  pointer-events: none;
  fill: var(--loop-fill);
  fill-opacity: 0.14;
  fill-rule: nonzero;
  stroke: var(--loop-stroke);
  stroke-linejoin: round;
  stroke-width: 3;
}
