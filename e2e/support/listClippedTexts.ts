export function listClippedTexts(page) {
  return page
    .locator('[dir="auto"]:not([aria-hidden]):not(input)')
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            element.getBoundingClientRect().right > window.innerWidth ||
            element.scrollWidth > element.clientWidth + 1,
        )
        .map((element) => element.textContent),
    );
}
