import {createContext, useContext} from 'react';

/** Returns a context, and a hook that reads it and throws outside its provider. */
export const createRequiredContext = name => {
  const Context = createContext(undefined);
  const useRequiredContext = () => {
    const value = useContext(Context);
    if (value === undefined) {
      throw new Error(`No provider for context name=${name}`);
    }
    return value;
  };
  return [Context, useRequiredContext];
};
