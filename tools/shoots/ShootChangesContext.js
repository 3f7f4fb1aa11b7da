export const ShootChangesProvider = ({children}) => children;
