import { textSizeTokens } from '../../../src/design-system/tokens/textStyles';

/** Imitates the system's 200% text size. Resolves to the added style tag. */
export function doubleTextSize(page) {
  const rules = Object.entries({
    ...textSizeTokens,
    input: textSizeTokens.paragraph,
  }).map(
    ([name, { fontSize, lineHeight }]) =>
      `.text-${name} { font-size: ${2 * fontSize}px !important; line-height: ${2 * lineHeight}px !important }`,
  );
  return page.addStyleTag({ content: rules.join('\n') });
}

/** Runs in the page. Lists horizontal overflow and targets under 44 points. */
export function findLayoutFaults() {
  const targetSelector =
    '[role=button], [role=radio], [role=checkbox], [role=switch], input, textarea';
  return [...document.querySelectorAll(`${targetSelector}, [dir=auto]`)]
    .filter(
      (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    )
    .flatMap((element) => {
      const { left, right, width, height } = element.getBoundingClientRect();
      const label = element.ariaLabel ?? element.textContent;
      const rightLimit =
        element.parentElement.closest(targetSelector)?.getBoundingClientRect()
          .right ?? innerWidth;
      if (left < 0 || right > rightLimit + 1) return [`overflow: ${label}`];
      return element.matches(targetSelector) &&
        Math.round(Math.min(width, height)) < 44
        ? [`small target: ${label}`]
        : [];
    });
}
