// Renders the app icon, its Android layers and the splash image into assets/icons.
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');

const DEFINITIONS = `
  <linearGradient id="background" x2="1" y2="1">
    <stop stop-color="#3B7BFF"/><stop offset="1" stop-color="#1A46B8"/>
  </linearGradient>
  <mask id="barbs" maskUnits="userSpaceOnUse" x="-50" y="-90" width="100" height="100">
    <rect x="-50" y="-90" width="100" height="100" fill="#fff"/>
    <path d="M-1.5-28a1.5 1.5 0 0 0 3 0Q0-48 4-67Q-2-48-1.5-28zM5-29l17-16v6zM6-44l16-16v6z"/>
  </mask>`;

/**
 * A quill whose shaft ends in a check mark, scaled about the center of the 100-unit canvas. It is
 * drawn upright, with the origin at the corner of the check mark.
 */
function drawQuill(scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-17 28) rotate(35)" mask="url(#barbs)">
    <path fill="#fff" d="M-2-17C-19-34-14-62 8-81C20-58 20-30 2-17z"/>
    <path d="M-17 0H0V-24" fill="none" stroke="#fff" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#background)"/>`;
}

const ICONS = {
  'icon.png': drawBackground(0) + drawQuill(0.95),
  // Android masks an adaptive icon to about 60% of its width. The monochrome icon is the same layer.
  'adaptive-foreground.png': drawQuill(0.62),
  'splash.png': drawBackground(50) + drawQuill(0.8),
};

for (const [fileName, shapes] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100"><defs>${DEFINITIONS}</defs>${shapes}</svg>`;
  void sharp(Buffer.from(svg)).png().toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
