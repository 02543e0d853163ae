// The space for a field's label above its input, and its hint or error below.
const MARGIN = 40;

/** Scrolls until `input` is visible, if `scrollView` contains it. */
export function scrollInputIntoView(scrollView, input) {
  const content = scrollView?.getInnerViewRef();
  if (!input || !content?.contains(input)) {
    return;
  }
  const viewport = scrollView.getNativeScrollRef().getBoundingClientRect();
  const {top, bottom} = input.getBoundingClientRect();
  const scrollOffset = viewport.top - content.getBoundingClientRect().top;
  if (bottom + MARGIN > viewport.bottom) {
    scrollView.scrollTo({y: scrollOffset + bottom + MARGIN - viewport.bottom});
  } else if (top < viewport.top) {
    scrollView.scrollTo({
      y: Math.max(0, scrollOffset + top - MARGIN - viewport.top),
    });
  }
}
