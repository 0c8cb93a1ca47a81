/** Node has these APIs and Hermes does not, so code that calls one must fail in a test too. */
const MISSING_IN_HERMES: [owner: object, names: string[]][] = [
  [
    Intl,
    ["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"],
  ],
  [Array.prototype, ["toSorted"]],
  [Object, ["groupBy"]],
  [Map, ["groupBy"]],
];

for (const [owner, names] of MISSING_IN_HERMES) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
