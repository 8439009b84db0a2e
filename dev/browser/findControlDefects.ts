import type { Page } from 'playwright-core';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link', 'combobox'];

// A link within a paragraph is a `span`, and is exempt from the target size.
const CONTROL_SELECTOR = [
  ...CONTROL_ROLES.map((role) => `[role=${role}]:not(span, a)`),
  '[tabindex="0"]:not(span, a)',
  'input',
  'textarea',
].join(', ');

/** Describes each visible control that is too small for a thumb, or has no role or no name. */
export async function findControlDefects(page: Page): Promise<string[]> {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter((element) => element.offsetHeight > 0 && !element.closest('[aria-hidden=true]'))
      .map((element) => {
        // A press on the frame of a text field focuses its input.
        const { parentElement } = element;
        const isFramed = element.tagName === 'INPUT' && parentElement?.hasAttribute('tabindex');
        const target = isFramed && parentElement ? parentElement : element;
        // The dropdown library accepts no role for an item, so the item's text carries it.
        const isDropdownItem = element.querySelector(':scope > * > span[role=radio]') !== null;
        return {
          name: element.ariaLabel ?? element.innerText,
          hasRole: element.role !== null || element.tagName !== 'DIV' || isDropdownItem,
          width: target.offsetWidth,
          height: target.offsetHeight,
        };
      }),
  );

  return controls.flatMap(({ name, hasRole, width, height }) => {
    const control = `Control ${JSON.stringify(name)} (${width} × ${height})`;
    if (Math.min(width, height) < MIN_TARGET_SIZE) {
      return `${control} is smaller than ${MIN_TARGET_SIZE} points`;
    }
    if (!hasRole) return `${control} has no role`;
    return name.trim() ? [] : `${control} has no name`;
  });
}
