import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that sends a layout event only to its current handler. FlashList binds each
 * handler to an index, and throws if a queued event reaches one after the list has shrunk.
 */
export function GalleryCell({ onLayout, ...props }: ViewProps): ReactElement {
  const currentHandler = useRef(onLayout);

  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => currentHandler.current?.(event)} />;
}
