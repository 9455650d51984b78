/**
 * A browser scrolls even clipped containers to reveal a focused input, which
 * displaces a sheet whose field is focused while it slides in. A phone does not.
 */
export function disableFocusScrolling(): void {
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function focusWithoutScrolling(options) {
    focus.call(this, { ...options, preventScroll: true });
  };
}
