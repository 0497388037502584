import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

interface PulseProps {
  value: string | number;
  children: ReactNode;
}

/** Scales its children briefly when `value` changes. Reanimated skips this under reduced motion. */
export function Pulse({ value, children }: PulseProps): ReactElement {
  const scale = useSharedValue(1);
  const previousValue = useRef(value);
  useEffect(() => {
    if (previousValue.current === value) return;
    previousValue.current = value;
    scale.set(withSequence(withTiming(1.06, { duration: 110 }), withTiming(1, { duration: 160 })));
  }, [scale, value]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
