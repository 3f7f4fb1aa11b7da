/** Positions a rect of frame pixels in a view that has `scale` points per pixel. */
export const getRectStyle = ({x, y, width, height}, scale) => ({
  position: 'absolute',
  left: x * scale,
  top: y * scale,
  width: width * scale,
  height: height * scale,
});
