export function countCachedModels(page) {
  return page.evaluate(async () => (await (await caches.open('recognition')).keys()).length);
}
