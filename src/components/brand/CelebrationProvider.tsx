import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useState,
} from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ParticleAnimation } from './ParticleAnimation';

const CelebrationContext = createContext<(() => void) | null>(null);

/** Draws above the navigator, so that the animation continues while a sheet closes. */
export function CelebrationProvider({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [isPlaying, setIsPlaying] = useState(false);
  const startCelebration = useCallback(() => setIsPlaying(!isMotionReduced), [isMotionReduced]);
  const stopCelebration = useCallback(() => setIsPlaying(false), []);
  return (
    <CelebrationContext value={startCelebration}>
      {children}
      {isPlaying && <ParticleAnimation onFinish={stopCelebration} />}
    </CelebrationContext>
  );
}

export function useStartCelebration(): () => void {
  const startCelebration = use(CelebrationContext);
  if (!startCelebration)
    throw new Error('useStartCelebration was called outside CelebrationProvider');
  return startCelebration;
}
