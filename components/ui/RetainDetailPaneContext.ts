import { createContext } from 'react';

/** Inside the detail pane of a SplitView: keeps the pane mounted until the returned function is called. */
export const RetainDetailPaneContext = createContext<(() => () => void) | undefined>(undefined);
