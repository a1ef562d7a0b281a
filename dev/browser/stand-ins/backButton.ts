const listeners: (() => void)[] = [];

// Escape stands in for Android's back button, for which only the newest listener is called.
document.addEventListener('keyup', (event) => event.key === 'Escape' && listeners.at(-1)?.());

export function interceptBackPress(listener: () => void): () => void {
  listeners.push(listener);
  return () => listeners.splice(listeners.indexOf(listener), 1);
}
