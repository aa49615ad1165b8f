import {useEffect, useState} from 'react';

/** Polls a dev server route that returns a JSON array. */
export function usePolledList(url, intervalMs) {
  const [items, setItems] = useState([]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const loadItems = async () => {
      const response = await fetch(url).catch(() => null);
      setHasFailed(!response?.ok);
      if (response?.ok) {
        setItems(await response.json());
      }
    };
    loadItems();
    const timer = setInterval(loadItems, intervalMs);
    return () => clearInterval(timer);
  }, [url, intervalMs]);

  return {items, hasFailed};
}
