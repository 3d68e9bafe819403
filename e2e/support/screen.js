import { expect } from '@playwright/test';

/** What a person does on a page. A name is matched whole, unless it is a pattern. */
export function screenOf(page) {
  const find = (role, name) =>
    page.getByRole(role, { name, exact: true }).first();
  const field = name => find('textbox', name);
  const tap = (name, role = 'button') => find(role, name).tap();

  return {
    find,
    field,
    tap,
    async fill(values) {
      for (const [name, value] of Object.entries(values)) {
        await field(name).fill(value);
      }
    },
    sees: text =>
      expect(
        page.getByText(text).filter({ visible: true }).first(),
      ).toBeVisible(),
    isOn: title => expect(find('heading', title)).toBeVisible(),
  };
}
