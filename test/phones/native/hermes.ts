// Swaps Node's web APIs for React Native's, and takes away what Hermes lacks.
import 'react-native/Libraries/Core/setUpNavigator';
import 'react-native/Libraries/Core/setUpXHR';

const absent = [
  [globalThis, ['WebAssembly', 'crypto', 'SharedArrayBuffer', 'BroadcastChannel']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Array.prototype, ['toSorted']],
] as const;

for (const [owner, names] of absent) for (const name of names) delete owner[name];
