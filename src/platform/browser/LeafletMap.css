.leaflet-container .map-city {
  padding: 0;
  margin-top: 3px;
  border: 0;
  background: none;
  box-shadow: none;
  color: inherit;
  paint-order: stroke;
  -webkit-text-stroke: 3px var(--land-color);
}
.leaflet-container .map-city::before {
  display: none;
}
.map-grid .leaflet-tile {
  box-shadow: inset 1px 1px rgb(131 136 154 / 15%);
}
.leaflet-container.leaflet-touch .leaflet-bar a {
  width: 48px;
  height: 48px;
  line-height: 48px;
  color: inherit;
  background: var(--land-color);
}
.leaflet-container.leaflet-touch .leaflet-bar {
  border: 1px solid #83889a;
}
