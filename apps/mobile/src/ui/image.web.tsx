import { useState } from 'react';
import type { ImageProps } from './image';

const fill = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;

/** The browser's own element costs a fraction of Expo's to draw, and waits until it is near the screen. */
export function Image({ uri, placeholderUri, label }: ImageProps) {
  const [loadedUri, setLoadedUri] = useState<string>();
  return (
    <>
      {placeholderUri && loadedUri !== uri && <img src={placeholderUri} alt="" style={fill} />}
      <img
        key={uri}
        src={uri}
        alt={label}
        loading="lazy"
        draggable={false}
        style={fill}
        onLoad={placeholderUri ? () => setLoadedUri(uri) : undefined}
      />
    </>
  );
}
