import {useEffect, useRef} from 'react';

// Android opens no keyboard until a Modal's window has the focus, and no event reports that.
const FOCUS_DELAY_MS = 200;

/** Returns the ref for a field in a Sheet, to use instead of `autoFocus`. */
export const useSheetAutoFocus = () => {
  const inputRef = useRef(null);
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return inputRef;
};
