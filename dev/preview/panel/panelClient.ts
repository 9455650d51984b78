import { useEffect, useState } from 'react';
import type { WatchControls } from '../../simulator/watchState';
import type { PanelData } from '../server/panelApi';

const POLL_INTERVAL_MS = 300;

export type ControlSender = <Name extends keyof WatchControls>(
  controlName: Name,
  ...values: Parameters<WatchControls[Name]>
) => void;

async function postJson<Body>(path: string, body: object): Promise<Body> {
  const response = await fetch(`/api/${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

export function createControlSender(watchName: string): ControlSender {
  return (controlName, ...[value]) =>
    postJson('watch-controls', { watchName, controlName, value });
}

export async function fetchCustomToken(email: string): Promise<string> {
  const { customToken } = await postJson<{ customToken: string }>(
    'custom-tokens',
    { email },
  );
  return customToken;
}

/** Polls the preview server. Returns null until it responds, and while it is unreachable. */
export function usePanelData(): PanelData | null {
  const [data, setData] = useState<PanelData | null>(null);
  useEffect(() => {
    function refreshData(): void {
      fetch('/api/panel')
        .then(response => response.json())
        .then(setData, () => setData(null));
    }
    refreshData();
    const timer = setInterval(refreshData, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return data;
}
