import { View } from 'react-native';
import Card from './Card';
import SectionTitle from './SectionTitle';

export default function Section({ title, children }) {
  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      <Card>{children}</Card>
    </View>
  );
}
