import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewStyle } from 'react-native';

/** A short rise on mount. Nothing animates out, so the next step never waits. */
export function useEntrance(): Animated.WithAnimatedObject<ViewStyle> {
  const [still] = useState(
    () => Platform.OS === 'web' && matchMedia('(prefers-reduced-motion: reduce)').matches,
  );
  const [offset] = useState(() => new Animated.Value(still ? 0 : 24));
  useEffect(() => {
    const rise = Animated.timing(offset, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [offset]);
  return { transform: [{ translateY: offset }] };
}
