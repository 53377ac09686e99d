/** Runs in the page. Lists controls that are small or out of reach, and text that is cut off. */
export function layoutFaults({ top = 0, bottom = 0, left = 0, right = 0 }) {
  const SLACK = 1.5;
  const safe = { top, left, bottom: innerHeight - bottom, right: innerWidth - right };
  const scope = document.querySelector('[aria-modal=true]') ?? document.body;
  // A sheet that only peeks is judged by its handle, and its contents once it is raised.
  const isPeeking = document.querySelector('[data-testid=sheet-handle][aria-expanded=false]');
  const setAside = `[aria-hidden=true]:has(main), svg${isPeeking ? ', [data-testid=explanation]' : ''}`;
  const isShown = element =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest(setAside);
  const nameOf = element =>
    element.dataset.testid ?? element.ariaLabel ?? element.textContent.slice(0, 30);

  /** Along one axis, a box must lie within all that clips it, up to whatever scrolls it into view. */
  function fits(element, box, [start, end, overflow]) {
    const within = frame => box[start] >= frame[start] - SLACK && box[end] <= frame[end] + SLACK;
    if (element === document.body) return within(safe);
    const frame = element.getBoundingClientRect();
    const handling = getComputedStyle(element)[overflow];
    if (/auto|scroll/.test(handling))
      return (
        frame[end] - frame[start] >= 44 &&
        fits(element.parentElement, frame, [start, end, overflow])
      );
    return (
      (handling === 'visible' || within(frame)) &&
      fits(element.parentElement, box, [start, end, overflow])
    );
  }
  const isWhole = (element, box) =>
    [
      ['left', 'right', 'overflowX'],
      ['top', 'bottom', 'overflowY'],
    ].every(axis => fits(element, box, axis));

  const faults = [];
  for (const control of scope.querySelectorAll(
    'button, input, [role=tab], [role=radio], [role=switch], [role=checkbox]',
  )) {
    if (!isShown(control)) continue;
    const box = control.getBoundingClientRect();
    if (Math.min(box.width, box.height) < 43.9) faults.push(`small: ${nameOf(control)}`);
    if (!isWhole(control.parentElement, box)) faults.push(`out of reach: ${nameOf(control)}`);
  }

  const inBars = [];
  const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const element = text.parentElement;
    const { webkitLineClamp, textOverflow } = getComputedStyle(element);
    const isExcerpt = webkitLineClamp !== 'none' || textOverflow === 'ellipsis';
    if (!text.data.trim() || !isShown(element) || isExcerpt) continue;
    const range = document.createRange();
    range.setStart(text, 0);
    range.setEnd(text, text.data.trimEnd().length);
    const box = range.getBoundingClientRect();
    if (!isWhole(element, box)) faults.push(`cut off: ${nameOf(element)}`);

    if (!element.closest('header, nav')) continue;
    const meets = other =>
      box.left < other.right - SLACK &&
      other.left < box.right - SLACK &&
      box.top < other.bottom &&
      other.top < box.bottom;
    if (inBars.some(meets)) faults.push(`overlaps: ${nameOf(element)}`);
    inBars.push(box);
  }
  return faults;
}
