import { NAMESPACES } from './createI18n';
import { englishResources } from './en';
import { spanishResources } from './es';

/** Returns one line per key, with the names of its placeholders. */
function listKeys(resource: object, prefix = ''): string[] {
  return Object.entries(resource)
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? `${prefix}${key} ${[...new Set(value.match(/{{.+?}}/g))].sort().join(' ')}`
        : listKeys(value, `${prefix}${key}.`),
    )
    .sort();
}

test.each(NAMESPACES)(
  'Spanish has the keys and placeholders of English in %s',
  namespace => {
    expect(listKeys(spanishResources[namespace])).toEqual(
      listKeys(englishResources[namespace]),
    );
  },
);
