const VEHICLE_COLORS = ['#f4f6f8', '#d9482b', '#2f6fd0', '#f2b632'];

function toSvgUri(width: number, height: number, viewBox: string, shapes: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${shapes}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** A drawing of a van at a depot, at a camera's resolution. `variantIndex` selects its color. */
export function createSamplePhotoUri(variantIndex: number): string {
  const color = VEHICLE_COLORS[variantIndex % VEHICLE_COLORS.length];
  return toSvgUri(
    3200,
    2400,
    '0 0 400 300',
    `
    <rect width="400" height="300" fill="#b9d7f0"/>
    <circle cx="345" cy="42" r="20" fill="#fff8df"/>
    <path d="M0 80l120-36 150 36v130H0z" fill="#8794a5"/>
    <path d="M24 104h90v106H24zM146 104h90v106h-90z" fill="#5f6c7e"/>
    <circle cx="340" cy="170" r="52" fill="#6d9c6b"/>
    <rect y="205" width="400" height="95" fill="#565c66"/>
    <ellipse cx="205" cy="262" rx="150" ry="9" fill="#3c414a"/>
    <path d="M72 128h188q12 0 19 10l28 44q32 6 32 30v28H64V136q0-8 8-8z" fill="${color}"/>
    <path d="M236 142h26l27 42h-53z" fill="#263445"/>
    <path d="M64 226h275v16H64z" fill="#2b3038"/>
    <g fill="#aab2bd" stroke="#1c2027" stroke-width="12">
      <circle cx="120" cy="242" r="16"/><circle cx="285" cy="242" r="16"/>
    </g>`
  );
}

export function createSampleScanUri(): string {
  const lines = [
    'Circulation pump x 1',
    'Pump valve, 22 mm x 2',
    'Inhibitor, 500 ml x 1',
    'Copper pipe, 3 m x 4',
  ].map(
    (line, index) =>
      `<text x="24" y="${78 + index * 16}" font-size="7">${line}</text><path d="M24 ${83 + index * 16}h162" stroke="#bbb" stroke-width=".4"/>`
  );
  return toSvgUri(
    2100,
    2970,
    '0 0 210 297',
    `
    <rect width="210" height="297" fill="#fbfaf6"/>
    <g font-family="sans-serif" fill="#222">
      <text x="24" y="42" font-size="13" font-weight="bold">Packing slip</text>
      <text x="24" y="54" font-size="6">Sample scan</text>${lines.join('')}
    </g>`
  );
}
