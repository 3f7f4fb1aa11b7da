export const HEIC_HEADER_SIZE_BYTES = 65_536;

const HEIC_SIGNATURE = /^ftyp(?:heic|heix)$/;
// The auxiliary image types that mark an alpha plane, from ISO/IEC 23008-12.
const ALPHA_TYPES = [
  'urn:mpeg:hevc:2015:auxid:1',
  'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha',
];

const decodeAscii = bytes =>
  Array.from(bytes, byte => String.fromCharCode(byte)).join('');

const readBoxSize = (bytes, offset) =>
  bytes.subarray(offset, offset + 4).reduce((sum, byte) => sum * 256 + byte, 0);

/** True only when `header` holds the whole meta box of an HEIC file, and it declares no alpha. */
export const isOpaqueHeic = header => {
  if (!HEIC_SIGNATURE.test(decodeAscii(header.subarray(4, 12)))) {
    return false;
  }
  const metaStart = readBoxSize(header, 0);
  const metaEnd = metaStart + readBoxSize(header, metaStart);
  const metaBox = decodeAscii(header.subarray(metaStart, metaEnd));
  return (
    metaEnd <= header.length &&
    metaBox.startsWith('meta', 4) &&
    !ALPHA_TYPES.some(type => metaBox.includes(type))
  );
};
