import {useEffect, useState} from 'react';

// True once condition has held for delayMs.
export const useDelayedFlag = (condition, delayMs) => {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (condition) {
      const timer = setTimeout(() => setHasElapsed(true), delayMs);
      return () => {
        clearTimeout(timer);
        setHasElapsed(false);
      };
    }
  }, [condition, delayMs]);

  return condition && hasElapsed;
};
