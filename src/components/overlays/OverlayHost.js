import {useCallback, useRef, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {OverlayContext} from '../../hooks/useOverlay';
import {layout} from '../../styles/layout';
import {removeById, updateById} from '../../utils/collections';
import OverlayLayer from './OverlayLayer';

const findTopOverlay = overlays =>
  overlays.findLast(overlay => !overlay.isClosing);

// Mounts sheets and dialogs above its children, and hides everything below the
// topmost one from screen readers.
export default function OverlayHost({children}) {
  const [overlays, setOverlays] = useState([]);
  const nextIdRef = useRef(0);

  const showOverlay = useCallback((Component, props) => {
    const overlay = {id: nextIdRef.current++, Component, props};
    Keyboard.dismiss();
    // A double tap must not open the same overlay twice.
    setOverlays(current =>
      findTopOverlay(current)?.Component === Component
        ? current
        : [...current, overlay],
    );
  }, []);

  const closeOverlay = id => {
    Keyboard.dismiss();
    setOverlays(current => updateById(current, id, {isClosing: true}));
  };

  const removeOverlay = useCallback(
    id => setOverlays(current => removeById(current, id)),
    [],
  );

  const topOverlay = findTopOverlay(overlays);
  return (
    <OverlayContext value={showOverlay}>
      {/* A collapsable view would re-parent the navigator when aria-hidden changes. */}
      <View
        collapsable={false}
        aria-hidden={topOverlay !== undefined}
        style={layout.fill}>
        {children}
      </View>
      {overlays.map(({id, Component, props, isClosing}) => (
        <OverlayLayer
          key={id}
          id={id}
          isTop={id === topOverlay?.id}
          isClosing={isClosing}
          onClosed={removeOverlay}>
          <Component {...props} onClose={() => closeOverlay(id)} />
        </OverlayLayer>
      ))}
    </OverlayContext>
  );
}
