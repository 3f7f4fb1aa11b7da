export const uploadFiles = {};
