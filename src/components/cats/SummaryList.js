import {SectionList, StyleSheet, View} from 'react-native';
import {EMPTY_SECTION_TEXT} from '../../domain/vetSummary';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import AppText from '../common/AppText';
import ListItem from '../common/ListItem';
import PlaceholderCard from '../common/PlaceholderCard';

const renderTitle = ({section}) => (
  <AppText role="heading" variant="section" style={styles.title}>
    {section.key}
  </AppText>
);

const renderItem = ({item, index, section}) => (
  <ListItem index={index} count={section.data.length}>
    <View style={styles.item}>
      <AppText variant="secondary" color="textSecondary">
        {item.label}
      </AppText>
      <AppText>{item.text}</AppText>
    </View>
  </ListItem>
);

const renderPlaceholder = ({section}) =>
  section.data.length === 0 && <PlaceholderCard text={EMPTY_SECTION_TEXT} />;

export default function SummaryList({sections, header}) {
  return (
    <SectionList
      sections={sections.map(({title, items}) => ({key: title, data: items}))}
      renderSectionHeader={renderTitle}
      renderItem={renderItem}
      renderSectionFooter={renderPlaceholder}
      ListHeaderComponent={header}
      initialNumToRender={24}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={layout.listContent}
    />
  );
}

const styles = StyleSheet.create({
  title: {marginTop: spacing.gutter, marginBottom: 10},
  item: {gap: 2, paddingVertical: spacing.gap},
});
