import { useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Absorbs touches for a moment after it mounts. When a sheet opens or closes, another button
 * appears under the finger, and the second tap of a double tap would press it.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isActive) return null;
  return (
    <View collapsable={false} onStartShouldSetResponder={() => true} className="absolute inset-0" />
  );
}
