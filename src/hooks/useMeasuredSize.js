import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`. `size` is null before the first layout, and keeps its value while the view is hidden. */
export function useMeasuredSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    if (width > 0 && height > 0) {
      setSize(current =>
        current?.width === width && current.height === height
          ? current
          : { width, height },
      );
    }
  }, []);
  return [size, handleLayout];
}
