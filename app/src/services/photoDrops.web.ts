import type { PhotoDropListener } from '../types/photo';

/** Hears files that are pasted or dropped anywhere on the page. Returns a function that stops listening. */
export function watchPhotoDrops({ onPhoto, onHover }: PhotoDropListener) {
  const stop = new AbortController();
  const options = { signal: stop.signal };

  function take(event: Event, data: DataTransfer | null) {
    onHover(false);
    const file = data?.files[0];
    if (!file) return;
    event.preventDefault();
    onPhoto({ uri: URL.createObjectURL(file), mimeType: file.type });
  }

  function hover(event: DragEvent) {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    onHover(true);
  }

  window.addEventListener('paste', (event) => take(event, event.clipboardData), options);
  window.addEventListener('drop', (event) => take(event, event.dataTransfer), options);
  window.addEventListener('dragover', hover, options);
  window.addEventListener('dragleave', (event) => event.relatedTarget === null && onHover(false), options);
  return () => stop.abort();
}
