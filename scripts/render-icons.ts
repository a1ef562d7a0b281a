// Renders the app icon, its Android layers and the splash image into assets/icons.
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');

const DEFINITIONS = `
  <linearGradient id="background" x2="1" y2="1">
    <stop stop-color="#3B7BFF"/><stop offset="1" stop-color="#1A46B8"/>
  </linearGradient>
  <mask id="barbs">
    <rect width="100" height="100" fill="#fff"/>
    <path d="M38 66Q50 44 65 31Q53 46 41 67zM56 49l17-4-1 3zM48 59l15-1-2 3z"/>
  </mask>`;

/** A quill whose shaft ends in a check mark, scaled about the center of the 100-unit canvas. */
function drawQuill(scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path mask="url(#barbs)" fill="#fff" d="M40 66C37 42 53 23 79 19C78 44 66 63 40 66z"/>
    <path d="M21 67l12 12 8-15" fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#background)"/>`;
}

const ICONS = {
  'icon.png': drawBackground(0) + drawQuill(1),
  // Android masks an adaptive icon to about 60% of its width. The monochrome icon is the same layer.
  'adaptive-foreground.png': drawQuill(0.66),
  'splash.png': drawBackground(50) + drawQuill(0.85),
};

for (const [fileName, shapes] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100"><defs>${DEFINITIONS}</defs>${shapes}</svg>`;
  void sharp(Buffer.from(svg)).png().toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
