export { Text as BareText, ScrollView, View } from 'react-native';
