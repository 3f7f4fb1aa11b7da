export const EditsProvider = ({children}) => children;
