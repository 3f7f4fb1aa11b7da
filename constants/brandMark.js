/** The side of a square logo. Other shapes get the same area. */
export const LOGO_SIZE_PX = {min: 90, max: 240, default: 140};

export const LOGO_POSITIONS = {
  topLeft: {name: 'Top left', edge: 'top', alignment: 'left'},
  topCenter: {name: 'Top centre', edge: 'top', alignment: 'center'},
  topRight: {name: 'Top right', edge: 'top', alignment: 'right'},
  bottomLeft: {name: 'Bottom left', edge: 'bottom', alignment: 'left'},
  bottomCenter: {name: 'Bottom centre', edge: 'bottom', alignment: 'center'},
  bottomRight: {name: 'Bottom right', edge: 'bottom', alignment: 'right'},
};
