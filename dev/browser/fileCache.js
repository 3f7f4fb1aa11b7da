export const fileCache = {};
