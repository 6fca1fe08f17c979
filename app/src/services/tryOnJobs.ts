import type { TryOn } from '#contract';
import { api } from './api';
import { loadPicture } from './pictures';

const POLL_WAIT_SECONDS = 20;

export const isRunning = ({ status }: TryOn) => status === 'queued' || status === 'processing';

/** Follows a job to its end. The server holds each answer until the job moves on, so every stage is real. */
export async function followTryOn(
  known: TryOn,
  onStep: (tryOn: TryOn) => void,
  signal: AbortSignal,
): Promise<TryOn> {
  let tryOn = known;
  while (isRunning(tryOn)) {
    onStep(tryOn);
    const params = { wait: POLL_WAIT_SECONDS, stage: tryOn.stage ?? undefined };
    tryOn = await api.get<TryOn>(`/tryons/${tryOn.id}`, { params, signal });
  }
  // The picture loads while its screen is being built.
  void preloadResult(tryOn);
  return tryOn;
}

/** Fetches a result ahead of showing it. If that fails, the picture tries again when it is shown. */
export async function preloadResult({ resultUrl }: TryOn) {
  if (resultUrl) await loadPicture(resultUrl).catch(() => undefined);
}
