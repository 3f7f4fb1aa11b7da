import {createContext} from 'react';

/** Holds the result of useEntryDrag. It is null in a calendar that takes no drops. */
export const DragContext = createContext(null);
