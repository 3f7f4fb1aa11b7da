export const UploadsProvider = ({children}) => children;
