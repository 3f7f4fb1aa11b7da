/** Returns `text` as #RRGGBB, or null. Accepts three digits, any case, and no "#". */
export const parseHexColor = text => {
  const digits = text.trim().replace(/^#/, '').toUpperCase();
  if (/^[0-9A-F]{3}$/.test(digits)) {
    return `#${digits.replace(/./g, '$&$&')}`;
  }
  return /^[0-9A-F]{6}$/.test(digits) ? `#${digits}` : null;
};
