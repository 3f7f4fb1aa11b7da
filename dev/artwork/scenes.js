const {createSvg, drawLoaf, repeatShape} = require('./shapes');

const drawPlate = (seconds = 0) =>
  createSvg(
    1080,
    1920,
    `${repeatShape(5, index => `<rect x="${index * 216}" width="216" height="1920" fill="${index % 2 ? '#5C3E2A' : '#65452F'}" stroke="#4A3020" stroke-width="6"/>`)}
    ${repeatShape(70, index => `<circle cx="${(index * index * 97) % 1080}" cy="${(index * 613) % 1920}" r="${2 + (index % 4)}" fill="#F3EADB" opacity=".3"/>`)}
    <g transform="translate(540 900) scale(${1 + seconds * 0.015}) rotate(${seconds * 5 - 24})">
      <rect x="-470" y="-520" width="940" height="1040" rx="24" fill="#27423A"/>
      <path d="M-470-460H470M-470 460H470" stroke="#F4B23E" stroke-width="14"/>
      <circle cy="16" r="440" opacity=".25"/><circle r="430" fill="#F3EADB"/><circle r="366" fill="#E8DCC6"/>
      <ellipse cy="16" rx="326" ry="232" opacity=".18"/><ellipse rx="320" ry="226" fill="url(#crust)"/>
      ${repeatShape(4, index => `<path d="M${index * 112 - 218} 112q6-130 100-224q-6 130-100 224Z" fill="#F8E2B4" stroke="#9A561F" stroke-width="5"/>`)}
    </g>`,
  );

const drawFlame = (index, seconds) => {
  const height = 250 + 70 * Math.sin(seconds * 6 + index * 2.1);
  const lean = 24 * Math.sin(seconds * 4 + index);
  return `<path d="M${480 + index * 104} 800q-20 ${-height / 2} ${64 + lean} ${-height}q${84 - lean} ${height / 2} ${64 - lean} ${height}Z" fill="${index % 2 ? '#FFC94D' : '#F7822B'}" opacity=".85"/>`;
};

const drawOven = seconds =>
  createSvg(
    1920,
    1080,
    `<radialGradient id="heat" cy="90%" r="85%"><stop offset="0" stop-color="#E8641F"/><stop offset="1" stop-color="#38140B"/></radialGradient>
    <rect width="1920" height="1080" fill="#6E392B"/>
    ${repeatShape(10, row => repeatShape(9, column => `<rect x="${column * 240 - (row % 2) * 120}" y="${row * 108}" width="230" height="98" rx="10" fill="${(row * 2 + column) % 3 ? '#9B5039' : '#A95D42'}"/>`))}
    <path d="M420 860V620C420 60 1500 60 1500 620V860Z" fill="url(#heat)" stroke="#D9BC94" stroke-width="56"/>
    ${repeatShape(9, index => drawFlame(index, seconds))}
    <rect x="448" y="780" width="1024" height="70" fill="#4A2212"/>
    ${repeatShape(3, index => drawLoaf(650 + index * 310, 836, 1.42, 1.2 + seconds * 0.09))}
    <rect x="320" y="836" width="1280" height="80" rx="16" fill="#E8DCC6"/>`,
  );

const drawDemoLogo = () =>
  createSvg(
    512,
    512,
    `<circle cx="256" cy="256" r="256" fill="#F4B23E"/>
    <path d="M192 364V150H268A62 62 0 0 1 268 274H192M264 274L332 364" fill="none" stroke="#27423A" stroke-width="50" stroke-linecap="round" stroke-linejoin="round"/>`,
  );

module.exports = {drawDemoLogo, drawOven, drawPlate};
