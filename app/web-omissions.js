/**
 * Parts of libraries that the web app never runs. Metro leaves `files` empty,
 * and the web build fails on source that matches `use`. Together they keep
 * nearly 50 kB gzip out of the first load; one that saves under 3 kB is not
 * worth its risk.
 */
const OMISSIONS = [
  {
    name: 'the animated lists of React Native',
    files: /react-native-web.*\/Animated(Flat|Section)List\.js$/,
    use: /\bAnimated\.(Flat|Section)List\b/,
  },
  {
    name: "axios's fetch adapter",
    files: /axios\/lib\/adapters\/fetch\.js$/,
    use: /\badapter:/,
  },
  {
    name: 'the Trans components',
    files: /react-i18next\/.*\/(Icu)?Trans(WithoutContext)?\.js$/,
    use: /\b(Icu)?Trans(WithoutContext)?\b[^']*from 'react-i18next'/,
  },
  {
    name: "the navigators' own headers",
    files:
      /@react-navigation\/.*\/(Header(BackButton|Background|Button|Segment|Title)?|Badge|Button|Label|MissingIcon|PlatformPressable)\.js$/,
    use: /'@react-navigation\/elements'|\bheaderShown:(?! false)|^(?![^]*headerShown: false)[^]*\bcreate(Stack|BottomTab)Navigator\(/,
  },
  {
    // It needs the parts above.
    name: "the navigator's own tab bar",
    files: /@react-navigation\/bottom-tabs\/.*\/BottomTabItem\.js$/,
    use: /\bBottomTabBar\b|^(?![^]*\btabBar=)[^]*\bcreateBottomTabNavigator\(/,
  },
  {
    // Only the index of each package imports these.
    name: 'links, static navigation and rendering on a server',
    files:
      /@react-navigation\/native\/.*\/(Link|useLinkProps|createStaticNavigation|createStandardNavigationFactories|ServerContainer)\.js$|@tanstack\/.*\/(hydration|HydrationBoundary|streamedQuery)\.js$/,
    use: /\b(Link|useLinkProps|create(Static|Standard)Navigation\w*|ServerContainer)\b[^']*from '@react-navigation|([hH]ydrat|streamedQuery)[^']*from '@tanstack/,
  },
  {
    name: 'the parsers of SVG, whose work a browser does itself',
    files: /react-native-svg\/.*\/(extract\/transform(ToRn)?|xml)\.js$/,
    use: /\b(Svg(From)?(Xml|Uri|Ast)|parse|camelCase|fetchText)\b[^']*from 'react-native-svg'/,
  },
]

module.exports = { OMISSIONS }
