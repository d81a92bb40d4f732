import { FlatList } from 'react-native';
import ExpandableRow from '../components/about/ExpandableRow';
import ListCardItem from '../components/ListCardItem';
import ScreenHeader from '../components/ScreenHeader';
import licenses from '../data/licenses.json';
import { useContentStyle } from '../hooks/useContentStyle';
import { joinDetails } from '../utils/text';

function renderLicense({ item, index }) {
  return (
    <ListCardItem index={index} itemCount={licenses.length}>
      <ExpandableRow
        title={item.name}
        detail={joinDetails(item.version, item.license)}
        text={item.text}
      />
    </ListCardItem>
  );
}

export default function LicensesScreen() {
  const contentStyle = useContentStyle();
  return (
    <>
      <ScreenHeader title="Open-source licenses" />
      <FlatList
        data={licenses}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        renderItem={renderLicense}
        contentContainerStyle={contentStyle}
      />
    </>
  );
}
