/** Joins the markup that `drawItem` returns for each index below `count`. */
const repeatShape = (count, drawItem) =>
  Array.from({length: count}, (_, index) => drawItem(index)).join('');

const createSvg = (width, height, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <defs>
      <radialGradient id="crust" cx="42%" cy="28%" r="80%">
        <stop offset="0" stop-color="#E3A256"/><stop offset=".6" stop-color="#C2772F"/><stop offset="1" stop-color="#8F4E1C"/>
      </radialGradient>
    </defs>${content}</svg>`;

/** A loaf from the side, standing on (x, y). */
const drawLoaf = (x, y, scaleX, scaleY = scaleX) =>
  `<g transform="translate(${x} ${y}) scale(${scaleX} ${scaleY})">
    <path d="M-100-18C-100-76-52-104 0-104S100-76 100-18Q100 0 78 0H-78Q-100 0-100-18Z" fill="url(#crust)"/>
    ${repeatShape(3, index => `<path d="M${index * 42 - 56}-44q6-26 28-42q-6 26-28 42Z" fill="#F8E2B4" stroke="#F8E2B4" stroke-width="5" stroke-linejoin="round"/>`)}
  </g>`;

module.exports = {createSvg, drawLoaf, repeatShape};
