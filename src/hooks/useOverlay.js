import {createContext, useContext} from 'react';

export const OverlayContext = createContext(null);

// Returns showOverlay(Component, props), which mounts a sheet or a dialog above
// the app. Component also receives an onClose prop.
export const useOverlay = () => useContext(OverlayContext);
