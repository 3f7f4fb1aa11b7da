export const audioMeter = {};
