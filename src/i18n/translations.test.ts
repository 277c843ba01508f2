import { en } from './en';
import { es } from './es';

function listPlaceholders(node, path = '') {
  if (typeof node === 'string') {
    return [
      `${path} ${[...new Set(node.match(/{{\w+/g))].filter(name => name !== '{{count').sort()}`,
    ];
  }
  return Object.entries(node).flatMap(([key, child]) =>
    listPlaceholders(child, `${path}.${key}`),
  );
}

it('has the same keys and placeholders in Spanish as in English', () => {
  expect(listPlaceholders(es).sort()).toEqual(listPlaceholders(en).sort());
});
