import type { KeyHandlers } from './keys';

export function listenToKeys(current: () => KeyHandlers): () => void {
  // Enter belongs to a control only if the keyboard put the focus there, not a click.
  let isTabbing = false;
  const onPointerDown = () => (isTabbing = false);

  function onKeyDown(event: KeyboardEvent) {
    if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    const { choice, enter } = current();
    const index = ['1', '2', '3', '4'].indexOf(event.key.normalize('NFKC'));
    const isOnControl =
      isTabbing && document.activeElement?.matches('button:enabled, [role=radio]');
    if (event.key === 'Tab') isTabbing = true;
    if (index >= 0 && choice) {
      isTabbing = false;
      choice(index);
    }
    if (event.key === 'Enter' && enter && !isOnControl) {
      event.preventDefault();
      event.stopPropagation();
      enter();
    }
  }

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  document.addEventListener('keydown', onKeyDown, options);
  document.addEventListener('pointerdown', onPointerDown, options);
  return () => listening.abort();
}
