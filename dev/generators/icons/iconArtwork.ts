export const ICON_CANVAS_SIZE = 1024;

const GROUND_TOP = '#12a674';
const GROUND_BOTTOM = '#086a49';
const ROUTE_COLOR = '#0a8058';
const FRONT_CARD = 'x="276" y="196" width="500" height="632" rx="92"';
const BACK_CARD =
  'x="226" y="262" width="400" height="510" rx="80" transform="rotate(-11 426 517)"';
const STOP_CENTERS = [
  [404, 684],
  [526, 512],
  [648, 340],
];

/** An S-shaped route through three stops; the last one is filled. */
function drawRoute(routeColor: string, cardColor: string): string {
  const stops = STOP_CENTERS.map(([x, y], index) => {
    const fill = index === STOP_CENTERS.length - 1 ? routeColor : cardColor;
    return `<circle cx="${x}" cy="${y}" r="38" fill="${fill}" stroke-width="28"/>`;
  });
  const path = 'M648 340H456a86 86 0 0 0 0 172h140a86 86 0 0 1 0 172H404';
  return `<g stroke="${routeColor}"><path d="${path}" fill="none" stroke-width="38"/>${stops.join('')}</g>`;
}

export function drawGround(cornerRadius = 0): string {
  return `<linearGradient id="ground" x2="0" y2="1"><stop stop-color="${GROUND_TOP}"/><stop offset="1" stop-color="${GROUND_BOTTOM}"/></linearGradient><rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#ground)"/>`;
}

export function drawMark(): string {
  return `<rect ${BACK_CARD} fill="#9be3c4"/><rect ${FRONT_CARD} fill="#fff"/>${drawRoute(ROUTE_COLOR, '#fff')}`;
}

/** White on transparent, with the route cut out: for themed and notification icons. */
export function drawMonochromeMark(): string {
  return `<mask id="mark"><rect ${BACK_CARD} fill="#fff"/><rect ${FRONT_CARD} fill="#fff" stroke="#000" stroke-width="44" paint-order="stroke"/><rect ${FRONT_CARD} fill="#fff"/>${drawRoute('#000', '#fff')}</mask><rect width="1024" height="1024" fill="#fff" mask="url(#mark)"/>`;
}

export function scaleAboutCenter(content: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${content}</g>`;
}

export function createSvg(...layers: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${layers.join('')}</svg>\n`;
}
