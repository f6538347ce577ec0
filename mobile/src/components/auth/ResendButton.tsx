import { useEffect, useState } from 'react';

import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ onResend }: { onResend: () => Promise<void> }) {
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const [secondsLeft, setSecondsLeft] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Reads the clock, because timers pause while the user is in the mail app.
    const interval = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - sentAtMs) / 1000);
      setSecondsLeft(Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds));
    }, 1000);
    return () => clearInterval(interval);
  }, [sentAtMs]);

  async function resendCode(): Promise<void> {
    await onResend();
    setSentAtMs(Date.now());
    setSecondsLeft(RESEND_DELAY_SECONDS);
  }

  if (secondsLeft === 0) return <TextButton label="Send a new code" onPress={resendCode} />;
  return (
    <Text color="muted" className="py-3 text-center">
      Send a new code in 0:{String(secondsLeft).padStart(2, '0')}
    </Text>
  );
}
