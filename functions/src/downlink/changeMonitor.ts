/** A Firestore document reference or query. */
interface SnapshotSource<Snapshot> {
  onSnapshot(
    onNext: (snapshot: Snapshot) => void,
    onError: (error: Error) => void,
  ): () => void;
}

export type SnapshotSources<Snapshots> = {
  [Name in keyof Snapshots]: SnapshotSource<Snapshots[Name]>;
};

interface ChangeMonitor<Snapshots> {
  /**
   * Resolves to the latest snapshots once signal is aborted or a source has changed
   * since the previous call. The first call resolves when every listener is
   * established, or to null if signal is aborted first. Rejects when a listener fails.
   */
  waitForChange(): Promise<Snapshots | null>;
  close(): void;
}

export function createChangeMonitor<Snapshots>(
  sources: SnapshotSources<Snapshots>,
  signal: AbortSignal,
): ChangeMonitor<Snapshots> {
  const sourceEntries = Object.entries<SnapshotSource<unknown>>(sources);
  const snapshots: Record<string, unknown> = {};
  let isEstablished = false;
  let hasChanged = false;
  let listenerError: Error | undefined;
  let resumeWaiter: (() => void) | undefined;

  const unsubscribes = sourceEntries.map(([name, source]) =>
    source.onSnapshot(
      snapshot => {
        snapshots[name] = snapshot;
        isEstablished = Object.keys(snapshots).length === sourceEntries.length;
        hasChanged = isEstablished;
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
      return isEstablished ? ({ ...snapshots } as Snapshots) : null;
    },
    close() {
      unsubscribes.forEach(unsubscribe => unsubscribe());
    },
  };
}
