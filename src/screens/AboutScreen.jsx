import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import ExpandableRow from '../components/about/ExpandableRow';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Divider from '../components/Divider';
import LinkRow from '../components/LinkRow';
import Logo from '../components/Logo';
import Row from '../components/Row';
import ScrollScreen from '../components/ScrollScreen';
import Section from '../components/Section';
import { HELP_TOPICS } from '../data/helpTopics';
import { useServices } from '../hooks/useServices';

export default function AboutScreen({ navigation }) {
  const { appVersion, buildNumber } = useServices().adapters.deviceInfo;
  return (
    <ScrollScreen title="About">
      <View style={styles.identity}>
        <Logo size={80} />
        <AppText variant="headline" style={styles.name}>
          Postbell
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Version {appVersion} ({buildNumber})
        </AppText>
      </View>
      <Card>
        <Row
          icon="shield-check-outline"
          iconColor="success"
          title="Your mail stays yours"
          titleVariant="bodyStrong"
          detail="Postbell talks only to your company's servers. No cloud, no tracking."
        />
      </Card>
      <Section title="Help">
        {HELP_TOPICS.map(({ question, answer }, index) => (
          <Fragment key={question}>
            {index > 0 && <Divider />}
            <ExpandableRow title={question} text={answer} />
          </Fragment>
        ))}
      </Section>
      <Card>
        <LinkRow
          icon="file-document-outline"
          title="Open-source licenses"
          onPress={() => navigation.navigate('Licenses')}
        />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: 20, paddingBottom: 10 },
  name: { marginTop: 12 },
});
