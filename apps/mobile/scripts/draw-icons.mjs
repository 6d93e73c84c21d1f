// Draws the app's icon, splash mark and notification icon: node scripts/draw-icons.mjs [COLOUR]
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const colour = process.argv[2] ?? '#C2410C';

/** A hex nut with an F through it, on a 100-unit square. */
const mark = (scale) => `
  <path fill="#fff" fill-rule="evenodd" transform="translate(50 50) scale(${scale}) translate(-50 -50)"
    d="M47 3.7a6 6 0 0 1 6 0l35.6 20.6a6 6 0 0 1 3 5.2v41a6 6 0 0 1-3 5.2L53 96.3a6 6 0 0 1-6 0
       L11.4 75.7a6 6 0 0 1-3-5.2v-41a6 6 0 0 1 3-5.2z M35 27v47h12.5V57H64V46H47.5v-8H68V27z"/>`;

const draw = (name, size, content) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`,
    ),
  )
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));

await draw('icon', 1024, `<rect width="100" height="100" fill="${colour}"/>${mark(0.72)}`);
// Android crops an adaptive icon to its middle two thirds.
await draw('mark', 1024, mark(0.52));
await draw('notification', 96, mark(0.95));
