export const getShootTitle = ({title, isRecap}) =>
  title || (isRecap ? 'Photo recap' : 'Untitled shoot');
