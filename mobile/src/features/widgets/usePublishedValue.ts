import { useEffect } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `publish`, which must be stable, when the JSON of `value` changes and on each foreground.
 * That also retries what the system refused. Nothing is published while `value` is undefined.
 */
export function usePublishedValue<Value>(
  value: Value | undefined,
  publish: (value: Value) => Promise<void>,
): void {
  const json = value === undefined ? null : JSON.stringify(value);
  useEffect(() => {
    if (json === null) {
      return;
    }
    const publishValue = (): void => void Promise.allSettled([publish(JSON.parse(json))]);
    publishValue();
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && publishValue(),
    );
    return () => subscription.remove();
  }, [json, publish]);
}
