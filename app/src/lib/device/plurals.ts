// Hermes has no Intl.PluralRules, without which Czech would get two forms for its four.
import '@formatjs/intl-pluralrules/polyfill-force.js'
import '@formatjs/intl-pluralrules/locale-data/cs.js'
import '@formatjs/intl-pluralrules/locale-data/en.js'
