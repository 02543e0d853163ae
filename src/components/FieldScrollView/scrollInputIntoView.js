// The space for a field's hint or error below its input.
const BOTTOM_MARGIN = 40;

/** Scrolls down until `input` is visible, if `scrollView` contains it. */
export function scrollInputIntoView(scrollView, input) {
  const content = scrollView?.getInnerViewRef();
  if (!input || !content?.contains(input)) {
    return;
  }
  const viewport = scrollView.getNativeScrollRef().getBoundingClientRect();
  const inputBottom = input.getBoundingClientRect().bottom + BOTTOM_MARGIN;
  const hiddenHeight = inputBottom - viewport.bottom;
  if (hiddenHeight > 0) {
    const scrollOffset = viewport.top - content.getBoundingClientRect().top;
    scrollView.scrollTo({y: scrollOffset + hiddenHeight});
  }
}
