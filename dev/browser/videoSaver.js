export const videoSaver = {};
