import { useEffect, useRef, useState, type FocusEvent } from 'react';

const DIALOG = '[aria-modal]';
const FIELD = 'input, textarea, select';
const CONTROL = `${FIELD}, [aria-checked][tabindex="0"]`;
const IN_PLACE = { preventScroll: true };

const focused = () => document.activeElement as HTMLElement;
const isOnShow = (element: Element) => element.isConnected && !element.closest('[aria-hidden="true"]');
const headingIn = (screen: Element) => [...screen.querySelectorAll('h1')].findLast(isOnShow);

/** For what is no control: a screen reader names it, and Tab goes on from it. */
function startAt(element: HTMLElement | undefined) {
  if (!element) return;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.addEventListener('blur', () => element.removeAttribute('tabindex'), { once: true });
  element.focus(IN_PLACE);
}

export const skipToContent = () => startAt(headingIn(document.body));

export function skipToNavigation() {
  const links = [...document.querySelectorAll<HTMLElement>('nav a')].filter(isOnShow);
  (links.find((link) => link.ariaCurrent) ?? links[0])?.focus();
}

function enter(screen: HTMLElement, leftFrom: HTMLElement | undefined) {
  const isTaken = screen.contains(focused()) || focused().closest(`${DIALOG}, ${FIELD}`);
  if (isTaken && isOnShow(focused())) return;
  // A field would bring up a phone's keyboard.
  if (leftFrom && isOnShow(leftFrom) && !leftFrom.matches(FIELD)) leftFrom.focus(IN_PLACE);
  if (focused() !== leftFrom) startAt(headingIn(screen) ?? screen);
}

/** Props for what holds a screen. The focus goes to its heading or, on coming back, to whatever led away from it. */
export function useScreenFocus(isOnTop: boolean, { isFirst }: { isFirst: boolean }) {
  const ref = useRef<HTMLDivElement>(null);
  const leftFrom = useRef<HTMLElement>(undefined);
  const isPageLoad = useRef(isFirst);
  useEffect(() => {
    if (ref.current && isOnTop && !isPageLoad.current) enter(ref.current, leftFrom.current);
    isPageLoad.current = false;
  }, [isOnTop]);
  const onFocus = ({ target, currentTarget }: FocusEvent<HTMLElement>) => {
    if (currentTarget.contains(target)) leftFrom.current = target;
  };
  return { ref, onFocus };
}

/** A screen that is still loading holds the focus for its heading. */
export const AS_SCREEN_HEADING = {
  ref(heading: HTMLElement | null) {
    if (heading && focused() !== document.body && focused().contains(heading)) startAt(heading);
  },
};

/** A form in a dialog opens at its first control, except where a keyboard would rise over it. */
export const AS_FORM = {
  ref(form: HTMLElement | null) {
    const isTyping = form?.closest(DIALOG)?.contains(focused().closest(FIELD));
    if (isTyping === false && !matchMedia('(pointer: coarse)').matches)
      form?.querySelector<HTMLElement>(CONTROL)?.focus(IN_PLACE);
  },
};

/** As a dialog closes, the focus returns to what opened it or, if that is gone, to the screen's heading. */
export function useFocusReturn() {
  // Read while rendering, before a field of the dialog can take it.
  const [opener] = useState(focused);
  useEffect(
    () => () => {
      if (focused() === document.body && isOnShow(opener)) opener.focus(IN_PLACE);
      if (focused() === document.body) skipToContent();
    },
    [opener],
  );
}
