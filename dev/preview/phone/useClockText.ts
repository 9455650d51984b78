import { SECOND_MS } from '@pipit/domain/limits';
import { format } from 'date-fns/format';
import { useEffect, useState } from 'react';

function formatCurrentTime(): string {
  return format(Date.now(), 'h:mm');
}

export function useClockText(): string {
  const [clockText, setClockText] = useState(formatCurrentTime);
  useEffect(() => {
    const timer = setInterval(
      () => setClockText(formatCurrentTime()),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return clockText;
}
