import { expect, test } from 'vitest'

import { omittedIn } from '../scripts/web-omissions.ts'

test.each([
  ['const Photo = styled.Image``', /styled\.Image/],
  ["import { Trans, useTranslation } from 'react-i18next'", /Trans/],
  ["import Svg, {\n  SvgXml,\n} from 'react-native-svg'", /SVG/],
  ["import { Link } from '@react-navigation/native'", /links/],
  ['<Animated.FlatList />', /animated lists/],
  ["axios.create({ adapter: 'fetch' })", /fetch adapter/],
  ['const Stack = createStackNavigator()', /headers/],
  ['options={{ headerShown: true }}', /headers/],
  ['createBottomTabNavigator(); ({ headerShown: false })', /tab bar/],
])('the web build refuses %j', (source, complaint) => {
  expect(omittedIn(source)).toEqual([expect.stringMatching(complaint)])
})
