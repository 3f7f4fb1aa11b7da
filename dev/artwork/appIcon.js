const {createSvg} = require('./shapes');

// A crested lark whose wing is a play button.
const LARK = `<path d="M742 372L858 410L746 452Z" fill="#F5A623" stroke="#F5A623" stroke-width="14" stroke-linejoin="round"/>
  <path d="M640 282C600 232 540 206 478 208C500 246 520 270 556 312C520 372 500 420 420 432C340 444 240 410 158 356C170 620 300 790 500 790C670 790 770 660 770 480C770 350 730 290 640 282Z" fill="#FFF"/>
  <circle cx="680" cy="388" r="22" fill="#010914"/>
  <path d="M452 520L608 608L452 696Z" fill="#1A73E8" stroke="#1A73E8" stroke-width="34" stroke-linejoin="round"/>`;

const drawAppIcon = () =>
  createSvg(
    1024,
    1024,
    `<linearGradient id="background" x1="1" x2="0" y2="1"><stop offset="0" stop-color="#2F8CFF"/><stop offset="1" stop-color="#062A66"/></linearGradient>
    <rect width="1024" height="1024" fill="url(#background)"/>${LARK}`,
  );

/** The mark on transparency, inside the safe circle of Android's adaptive icon and splash. */
const drawAppMark = () =>
  createSvg(
    1024,
    1024,
    `<g transform="translate(128 128) scale(.75)">${LARK}</g>`,
  );

module.exports = {drawAppIcon, drawAppMark};
