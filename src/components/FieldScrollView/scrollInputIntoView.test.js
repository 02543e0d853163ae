import {scrollInputIntoView} from './scrollInputIntoView';

function buildElement(rectangle) {
  return {getBoundingClientRect: () => rectangle};
}

/** A viewport from y 100 to y 400 with a scroll offset of 50. */
function buildScrollView({containsInput}) {
  return {
    getNativeScrollRef: () => buildElement({top: 100, bottom: 400}),
    getInnerViewRef: () => ({
      ...buildElement({top: 50}),
      contains: () => containsInput,
    }),
    scrollTo: jest.fn(),
  };
}

test('scrolls an input below the viewport into view', () => {
  const scrollView = buildScrollView({containsInput: true});

  scrollInputIntoView(scrollView, buildElement({bottom: 600}));

  expect(scrollView.scrollTo).toHaveBeenCalledWith({y: 290});
});

test('scrolls an input above the viewport into view', () => {
  const scrollView = buildScrollView({containsInput: true});

  scrollInputIntoView(scrollView, buildElement({top: 95, bottom: 143}));

  expect(scrollView.scrollTo).toHaveBeenCalledWith({y: 5});
});

test('does not scroll for a visible input', () => {
  const scrollView = buildScrollView({containsInput: true});

  scrollInputIntoView(scrollView, buildElement({top: 252, bottom: 300}));

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});

test('does not scroll for an input of another screen', () => {
  const scrollView = buildScrollView({containsInput: false});

  scrollInputIntoView(scrollView, buildElement({bottom: 600}));

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});
