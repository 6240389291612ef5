import { type ReactElement, useEffect, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS } from '@/theme/metrics';

import { Jar, type JarProps } from './Jar';

const FILL_TIMING = { duration: DURATIONS_MS.fill, easing: Easing.out(Easing.cubic) };

/** Eases to a new percent. Each step renders, because the number of coins follows the level. */
export function AnimatedJar({ percent, width }: JarProps): ReactElement {
  const animatedPercent = useSharedValue(percent);
  const [displayedPercent, setDisplayedPercent] = useState(percent);

  useEffect(() => {
    animatedPercent.set(withTiming(percent, FILL_TIMING));
  }, [animatedPercent, percent]);

  useAnimatedReaction(
    () => Math.round(animatedPercent.get()),
    (currentPercent, previousPercent) => {
      if (currentPercent !== previousPercent) scheduleOnRN(setDisplayedPercent, currentPercent);
    },
  );

  return <Jar percent={displayedPercent} width={width} />;
}
