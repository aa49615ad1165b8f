import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

const SECOND_MS = 1000;

/** Counts the seconds since `startedAt`. It ticks only while the screen has focus. */
export function useElapsedSeconds(startedAt) {
  const [now, setNow] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      setNow(Date.now());
      const interval = setInterval(() => setNow(Date.now()), SECOND_MS);
      return () => clearInterval(interval);
    }, []),
  );

  return Math.max(0, Math.floor((now - Date.parse(startedAt)) / SECOND_MS));
}
