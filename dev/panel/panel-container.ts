export const SPEECH_INPUT_ID = 'speech-input';
export const PERMISSIONS_ID = 'permissions';

const CONTAINER_ID = 'device-panel';

/** Returns the sidebar of frame.html in a wide window, or the popover of index.html in a narrow one. */
export function getPanelContainer(): HTMLElement {
  const container = window.parent.document.getElementById(CONTAINER_ID);
  if (container === null) throw new Error(`The document has no element with id "${CONTAINER_ID}"`);
  return container;
}

export function isPanelVisible(): boolean {
  return getPanelContainer().matches(':not([popover]), :popover-open');
}

export function subscribeToPanelVisibility(listener: () => void): () => void {
  getPanelContainer().addEventListener('toggle', listener);
  return () => getPanelContainer().removeEventListener('toggle', listener);
}

function togglePanel(isVisible: boolean): void {
  const container = getPanelContainer();
  if (container.popover) container.togglePopover(isVisible);
}

export function showPanelControl(elementId: string): void {
  togglePanel(true);
  window.parent.document.getElementById(elementId)?.focus();
}

export function hidePanel(): void {
  togglePanel(false);
}
