// styled-components and the stack navigator require react-native whole, which on
// the web would bundle every component. Metro gives them this file instead, so
// it lists all that `styled.X` can wrap.
export {
  InteractionManager,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native'
