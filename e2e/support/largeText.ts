import type { Page } from '@playwright/test';

// react-native-web drops `maxFontSizeMultiplier`, so it is read from the React element.
const GROW_TEXT = `
  const grown = new WeakSet();
  function limitOf(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
    for (let depth = 0; fiber && depth < 5; fiber = fiber.return, depth++) {
      const { maxFontSizeMultiplier, allowFontScaling } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }
  new MutationObserver(() => {
    const found = [...document.querySelectorAll('[dir="auto"], input, textarea')]
      .filter((element) => !grown.has(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, sizes: { fontSize, lineHeight }, scale: Math.min(2, limitOf(element)) };
      });
    for (const { element, sizes, scale } of found) {
      grown.add(element);
      for (const [name, size] of Object.entries(sizes)) {
        if (size.endsWith('px')) element.style[name] = parseFloat(size) * scale + 'px';
      }
    }
  }).observe(document, { childList: true, subtree: true });
`;

/** From the next load on, the page behaves like a phone set to 200% text: only the text grows. */
export async function enlargeText(page: Page) {
  await page.addInitScript(GROW_TEXT);
  await page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', 'fontScale:2,');
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
}
