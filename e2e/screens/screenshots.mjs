import path from 'node:path';
import {getSceneName, SCENES} from './scenes/index.mjs';
import {test} from './support/fixtures.mjs';

const MAX_PAGE_COUNT = 3;

/** Runs in the page. Scrolls the topmost content down, and returns whether it moved. */
function scrollToNextPage() {
  const overlap = 40;
  const container = document.querySelector('[role=dialog]') ?? document;
  const scrollView = [...container.querySelectorAll('div')].findLast(
    element =>
      element.checkVisibility() &&
      element.scrollHeight - element.scrollTop - element.clientHeight >
        overlap &&
      getComputedStyle(element).overflowY === 'auto',
  );
  if (scrollView) {
    scrollView.scrollTop += scrollView.clientHeight - overlap;
  }
  return Boolean(scrollView);
}

for (const scene of SCENES) {
  const name = getSceneName(scene);

  test(name, async ({showScene}, {project}) => {
    const {page} = await showScene(scene);
    const pathPrefix = path.join('build/screenshots', project.name, name);
    const isList = (await page.getByRole('searchbox').count()) > 0;
    const pageCount = isList ? 1 : MAX_PAGE_COUNT;

    await page.screenshot({path: `${pathPrefix}.png`});
    for (let pageNumber = 2; pageNumber <= pageCount; pageNumber++) {
      if (!(await page.evaluate(scrollToNextPage))) {
        break;
      }
      await page.screenshot({path: `${pathPrefix}.${pageNumber}.png`});
    }
  });
}
