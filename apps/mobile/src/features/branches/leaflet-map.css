.branch-map,
.branch-map > div {
  position: absolute;
  inset: 0;
  z-index: 0;
  font-family: system-ui, sans-serif;
}

/* Squared paper, seen only where the streets have not loaded. */
.branch-map > .leaflet-container {
  background:
    linear-gradient(var(--line) 1px, transparent 0) 0 0 / 32px 32px,
    linear-gradient(90deg, var(--line) 1px, transparent 0) 0 0 / 32px 32px,
    var(--ground);
}

.branch-map.dark .leaflet-tile-pane,
.branch-map.dark .leaflet-control-container .leaflet-control {
  filter: invert(0.9) hue-rotate(180deg);
}

.branch-map .leaflet-control-attribution a {
  text-decoration: underline;
}

.branch-map > p {
  position: absolute;
  top: 8px;
  left: 8px;
  margin: 0;
  padding: 3px 8px;
  border-radius: 6px;
  background: var(--ground);
  color: var(--ink);
  font-size: 12px;
  pointer-events: none;
}

.branch-pin {
  box-sizing: border-box;
  border: 2px solid #fff;
  border-radius: 50%;
  background: var(--pin);
  box-shadow: 0 1px 4px rgb(0 0 0 / 40%);
  color: var(--onPin);
  font-size: 13px;
  font-weight: 700;
  line-height: 24px;
  text-align: center;
}

.branch-pin::after {
  content: "";
  position: absolute;
  inset: -8px;
}

.branch-pin.mine {
  background: var(--ink);
  color: var(--ground);
}
