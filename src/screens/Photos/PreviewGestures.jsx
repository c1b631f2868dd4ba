import { useEffect, useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import tw from 'twrnc';

const FOCUS_RING_DURATION_MS = 1200;

/** Covers the preview: a tap calls `onFocus({x, y})` and shows a ring, and a pinch calls `onScale(factor)`. */
const PreviewGestures = ({ onFocus, onScale, children }) => {
  const [focusPoint, setFocusPoint] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setFocusPoint(null), FOCUS_RING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [focusPoint]);

  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: event => onScale(event.scaleChange),
  });
  const tap = useTapGesture({
    runOnJS: true,
    onActivate({ x, y }) {
      setFocusPoint({ x, y });
      // A fixed-focus camera rejects the request, and so does one that a later tap interrupts.
      onFocus({ x, y }).catch(() => {});
    },
  });

  return (
    <GestureDetector gesture={useCompetingGestures(pinch, tap)}>
      <View collapsable={false} style={tw`absolute inset-0`}>
        {children}
        {focusPoint && (
          <View
            testID="focus-ring"
            style={[
              tw`absolute w-20 h-20 -ml-10 -mt-10 rounded-full border-2 border-amber-300`,
              { left: focusPoint.x, top: focusPoint.y },
            ]}
          />
        )}
      </View>
    </GestureDetector>
  );
};

export default PreviewGestures;
