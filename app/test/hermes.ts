/**
 * Takes from Node what a phone's engine, Hermes, lacks, so that code which
 * needs it fails here too. Recent additions to the language go as well, as
 * no phone has shown them to be there.
 */
const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].values()))

const LACKING: [object, string][] = [
  [Intl, 'DisplayNames DurationFormat ListFormat Locale PluralRules'],
  [Intl, 'RelativeTimeFormat Segmenter supportedValuesOf'],
  [Intl.DateTimeFormat.prototype, 'formatRange formatRangeToParts'],
  [Intl.NumberFormat.prototype, 'formatRange formatRangeToParts formatToParts'],
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [Map, 'groupBy'],
  [Object, 'groupBy'],
  [Promise, 'try withResolvers'],
  [RegExp, 'escape'],
  [Set.prototype, 'difference intersection symmetricDifference union'],
  [Set.prototype, 'isDisjointFrom isSubsetOf isSupersetOf'],
  [
    iterators,
    'drop every filter find flatMap forEach map reduce some take toArray',
  ],
]

for (const [owner, names] of LACKING)
  for (const name of names.split(' ')) delete owner[name]
