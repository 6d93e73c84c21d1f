'use dom';

import 'leaflet/dist/leaflet.css';
import './leaflet-map.css';
import type { DOMProps } from 'expo/dom';
import L from 'leaflet';
import { useEffect, useRef, useState } from 'react';

type Place = { lat: number; lng: number };

export type MapProps = {
  pins: (Place & { id: string; name: string; mine: boolean })[];
  me: Place | null;
  tileUrl: string;
  paint: { dark: boolean; ground: string; line: string; pin: string; onPin: string; ink: string };
  words: { zoomIn: string; zoomOut: string; noStreets: string };
  // On a phone this runs in a web view, and these cross a bridge.
  onSelect: (id: string) => Promise<void>;
  dom?: DOMProps;
};

const credit = '© <a href="https://www.openstreetmap.org/copyright" target="_blank">OpenStreetMap</a>';

export default function LeafletMap({ pins, me, tileUrl, paint, words, onSelect }: MapProps) {
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const [streetsMissing, setStreetsMissing] = useState(!tileUrl);
  const { zoomIn, zoomOut } = words;

  useEffect(() => {
    if (!element.current) return;
    const created = L.map(element.current, { zoomControl: false, zoomSnap: 0.25, maxZoom: 18 });
    created.attributionControl.setPrefix(false);
    const resizing = new ResizeObserver(([box]) => box?.contentRect.width && created.invalidateSize());
    resizing.observe(element.current);
    setMap(created);
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    if (!map) return;
    const zoom = L.control
      .zoom({ position: 'topright', zoomInTitle: zoomIn, zoomOutTitle: zoomOut })
      .addTo(map);
    return () => void zoom.remove();
  }, [map, zoomIn, zoomOut]);

  useEffect(() => {
    if (!map || !tileUrl) return;
    const tiles = L.tileLayer(tileUrl, { attribution: credit, referrerPolicy: 'origin' })
      .on('tileerror', () => setStreetsMissing(true))
      .on('tileload', () => setStreetsMissing(false))
      .addTo(map);
    return () => void tiles.remove();
  }, [map, tileUrl]);

  const framed = useRef(false);
  useEffect(() => {
    if (!map || pins.length === 0) return;
    if (!framed.current)
      map.fitBounds(L.latLngBounds(pins), {
        paddingTopLeft: [28, 44],
        paddingBottomRight: [72, 36],
        maxZoom: 15,
      });
    framed.current = true;
    const markers = pins.map((pin, index) =>
      L.marker(pin, {
        title: pin.name,
        icon: L.divIcon({
          className: pin.mine ? 'branch-pin mine' : 'branch-pin',
          html: `${index + 1}`,
          iconSize: [28, 28],
        }),
      })
        .on('add', ({ target }) => target.getElement()?.setAttribute('aria-label', pin.name))
        .on('click', () => onSelect(pin.id))
        .on('keypress', ({ originalEvent }) => originalEvent.key === 'Enter' && onSelect(pin.id)),
    );
    const dot = me
      ? [L.circleMarker(me, { radius: 7, color: '#fff', fillColor: '#1a73e8', fillOpacity: 1 })]
      : [];
    const layer = L.layerGroup([...markers, ...dot]).addTo(map);
    return () => void layer.remove();
  }, [map, pins, me, onSelect]);

  const { dark, ...colours } = paint;
  const variables = Object.fromEntries(
    Object.entries(colours).map(([name, colour]) => [`--${name}`, colour]),
  );
  return (
    <div className={dark ? 'branch-map dark' : 'branch-map'} style={variables}>
      <div ref={element} />
      {streetsMissing && <p role="status">{words.noStreets}</p>}
    </div>
  );
}
