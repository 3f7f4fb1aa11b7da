import {useEffect, useEffectEvent, useState} from 'react';

/** Returns [seconds, setSeconds]. The value counts down, and `onFinish` runs when it gets to 0. */
export const useCountdown = (initialSeconds, onFinish) => {
  const [seconds, setSeconds] = useState(initialSeconds);

  const decrementSeconds = useEffectEvent(() => {
    setSeconds(seconds - 1);
    if (seconds === 1) {
      onFinish?.();
    }
  });

  useEffect(() => {
    if (seconds === 0) {
      return undefined;
    }
    const timer = setTimeout(() => decrementSeconds(), 1000);
    return () => clearTimeout(timer);
  }, [seconds]);

  return [seconds, setSeconds];
};
