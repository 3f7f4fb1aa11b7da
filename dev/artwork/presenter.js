const {createSvg, drawLoaf, repeatShape} = require('./shapes');

const WARM_PALETTE = {
  wall: '#CE9660',
  shelf: '#96663F',
  skin: '#D4966A',
  shade: '#BA7A50',
  hair: '#2B1B14',
  shirt: '#F3EADB',
  apron: '#27423A',
};
const COOL_PALETTE = {
  ...WARM_PALETTE,
  wall: '#6D91A5',
  shelf: '#4E6E80',
  skin: '#9A6444',
  shade: '#804F34',
  shirt: '#E9BD58',
};
const BLINK_INTERVAL_SECONDS = 3.3;
const BLINK_SECONDS = 0.13;

const drawShelves = palette =>
  repeatShape(3, row => {
    const y = 400 + row * 330;
    const loaves = repeatShape(5, column =>
      drawLoaf(
        column * 235 + (row % 2 ? 95 : 50),
        y,
        0.9,
        (row + column) % 2 ? 0.95 : 0.72,
      ),
    );
    return `<g opacity=".6">${loaves}</g>
      <rect y="${y}" width="1080" height="24" fill="${palette.shelf}"/>
      <rect y="${y + 24}" width="1080" height="22" opacity=".07"/>`;
  });

const drawBody = palette =>
  `<path d="M120 1940C120 1500 170 1250 440 1190H640C910 1250 960 1500 960 1940Z" fill="${palette.shirt}"/>
  <path d="M268 1560Q250 1740 256 1940M812 1560Q830 1740 824 1940" fill="none" stroke="#000" stroke-opacity=".09" stroke-width="10" stroke-linecap="round"/>
  <path d="M466 1020H614V1200Q540 1300 466 1200Z" fill="${palette.shade}"/>
  <path d="M388 1470L372 1216M692 1470L708 1216" stroke="${palette.apron}" stroke-width="34" stroke-linecap="round"/>
  <path d="M356 1440H724L770 1940H310Z" fill="${palette.apron}"/>
  <circle cx="392" cy="1478" r="13" fill="#F4B23E"/><circle cx="688" cy="1478" r="13" fill="#F4B23E"/>
  <path d="M440 1660H640V1770Q640 1810 600 1810H480Q440 1810 440 1770Z" fill="#FFF" opacity=".08"/>`;

const drawEye = (x, isBlinking, color) =>
  isBlinking
    ? `<path d="M${x - 22} 830q22 16 44 0" fill="none" stroke="${color}" stroke-width="9" stroke-linecap="round"/>`
    : `<ellipse cx="${x}" cy="828" rx="18" ry="23" fill="${color}"/><circle cx="${x + 6}" cy="819" r="6" fill="#FFF"/>`;

const drawMouth = opening => {
  const halfWidth = 58 - 12 * opening;
  const depth = 40 + 52 * opening;
  const outline = `M${540 - halfWidth} 968q${halfWidth} 10 ${2 * halfWidth} 0c-10 ${depth} ${10 - 2 * halfWidth} ${depth} ${-2 * halfWidth} 0Z`;
  return `<clipPath id="mouth"><path d="${outline}"/></clipPath>
    <path d="${outline}" fill="#6B2420"/>
    <g clip-path="url(#mouth)"><rect x="470" y="960" width="140" height="27" fill="#FFF"/><ellipse cx="540" cy="1040" rx="36" ry="24" fill="#D9675E"/></g>`;
};

const drawHead = ({palette, mouthOpening, isBlinking}) =>
  `<circle cx="540" cy="492" r="98" fill="${palette.hair}"/>
  <ellipse cx="540" cy="556" rx="84" ry="30" fill="#F4B23E"/>
  <ellipse cx="540" cy="770" rx="232" ry="226" fill="${palette.hair}"/>
  ${repeatShape(2, side => `<ellipse cx="${338 + side * 404}" cy="860" rx="32" ry="44" fill="${palette.shade}"/><circle cx="${334 + side * 412}" cy="922" r="22" fill="none" stroke="#F4B23E" stroke-width="8"/>`)}
  <path d="M340 800C340 560 740 560 740 800C740 990 660 1100 540 1100S340 990 340 800Z" fill="${palette.skin}"/>
  <path d="M328 830C310 520 770 520 752 830C720 760 650 730 600 660C540 740 380 730 328 830Z" fill="${palette.hair}"/>
  <path d="M424 782q34-20 68-4M588 778q34-16 68 4" fill="none" stroke="${palette.hair}" stroke-width="11" stroke-linecap="round"/>
  ${repeatShape(2, side => `${drawEye(460 + side * 160, isBlinking, palette.hair)}<ellipse cx="${418 + side * 244}" cy="916" rx="40" ry="27" fill="#E2604F" opacity=".22"/>`)}
  <path d="M518 912q22 20 44 0" fill="none" stroke="${palette.shade}" stroke-width="11" stroke-linecap="round"/>
  ${drawMouth(mouthOpening)}`;

/** `mouthOpening` runs from 0 to 1. */
const drawPresenter = ({
  seconds = 0,
  mouthOpening = 0,
  palette = WARM_PALETTE,
} = {}) => {
  const isBlinking =
    seconds % BLINK_INTERVAL_SECONDS > BLINK_INTERVAL_SECONDS - BLINK_SECONDS;
  return createSvg(
    1080,
    1920,
    `<rect width="1080" height="1920" fill="${palette.wall}"/>${drawShelves(palette)}
    <g transform="translate(${8 * Math.sin(seconds * 0.9)} ${5 * Math.sin(seconds * 1.7)})">
      ${drawBody(palette)}
      <g transform="rotate(${2.5 * Math.sin(seconds * 1.3)} 540 1080)">${drawHead({palette, mouthOpening, isBlinking})}</g>
    </g>`,
  );
};

module.exports = {COOL_PALETTE, drawPresenter};
