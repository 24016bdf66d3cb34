import type { Keys } from '../../ports/Keys';

const USES_EVERY_KEY = 'input, textarea, video, [role=slider]';
const USES_SPACE = 'button, a, [role=radio], [role=switch], [role=checkbox]';

function belongsElsewhere({ key, target }: KeyboardEvent): boolean {
  if (document.querySelector('[aria-modal=true]')) return true;
  if (!(target instanceof Element) || key === 'Escape') return false;
  return target.matches(USES_EVERY_KEY) || (key === ' ' && target === tabbedTo && target.matches(USES_SPACE));
}

const swallow = (event: Event) => event.stopPropagation();

// A button keeps the focus after a click, but only someone who tabbed to it means Space for it.
let tabbedTo: EventTarget | null = null;

export const browserKeys: Keys = {
  onPress(key, listener) {
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('keyup', (event) => event.key === 'Tab' && (tabbedTo = event.target), { signal });
    window.addEventListener('pointerdown', () => (tabbedTo = null), { signal });
    window.addEventListener(
      'keydown',
      (event) => {
        if (event.key !== key || event.altKey || event.ctrlKey || event.metaKey || belongsElsewhere(event))
          return;
        event.preventDefault();
        event.stopPropagation();
        // A modal closes when Escape comes up, and this press may open one.
        if (key === 'Escape') window.addEventListener('keyup', swallow, { capture: true, once: true });
        if (!event.repeat || key.startsWith('Arrow')) listener(event.shiftKey);
      },
      { signal, capture: true },
    );
    return () => listening.abort();
  },
};
