/** Adds a step to the browser's history, so that Back calls `onBack` and stays on the site. Returns the way to undo it. */
export function stopBack(onBack: () => void): () => void {
  let isOnStep = true;
  function handleBack() {
    isOnStep = false;
    onBack();
  }
  window.history.pushState(null, '');
  window.addEventListener('popstate', handleBack, { once: true });

  return () => {
    window.removeEventListener('popstate', handleBack);
    if (isOnStep) window.history.back();
  };
}
