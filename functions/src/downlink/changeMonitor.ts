/** A Firestore document reference or query. */
export interface SnapshotSource {
  onSnapshot(onNext: () => void, onError: (error: Error) => void): () => void;
}

interface ChangeMonitor {
  /**
   * Resolves once signal is aborted or a source has changed since the previous
   * call. The first call resolves when every listener is established, so no
   * change after it is missed. Rejects when a listener fails.
   */
  waitForChange(): Promise<void>;
  close(): void;
}

export function createChangeMonitor(
  sources: SnapshotSource[],
  signal: AbortSignal,
): ChangeMonitor {
  const connectingSources = new Set(sources);
  let hasChanged = false;
  let listenerError: Error | undefined;
  let resumeWaiter: (() => void) | undefined;

  const unsubscribes = sources.map(source =>
    source.onSnapshot(
      () => {
        connectingSources.delete(source);
        hasChanged = connectingSources.size === 0;
        resumeWaiter?.();
      },
      error => {
        listenerError = error;
        resumeWaiter?.();
      },
    ),
  );
  signal.addEventListener('abort', () => resumeWaiter?.());

  return {
    async waitForChange() {
      while (!hasChanged && !listenerError && !signal.aborted) {
        await new Promise<void>(resolve => {
          resumeWaiter = resolve;
        });
      }
      if (listenerError) {
        throw listenerError;
      }
      hasChanged = false;
    },
    close() {
      unsubscribes.forEach(unsubscribe => unsubscribe());
    },
  };
}
