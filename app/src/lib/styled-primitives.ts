// What `styled.X` can wrap on the web. Metro gives this to styled-components in
// place of react-native-web's index, which would bundle every component.
export { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native'
