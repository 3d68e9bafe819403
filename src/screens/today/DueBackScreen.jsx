import { useState } from 'react';
import { SectionList } from 'react-native';
import {
  Button,
  ChoiceChips,
  EmptyState,
  Loaded,
  Screen,
  SectionTitle,
} from '../../components/common/index.js';
import { useToday } from '../../hooks/useNow.js';
import { useQuery } from '../../hooks/useQuery.js';
import { dueBack } from '../../store/workflow/dueBack.js';
import { layout } from '../../styles/theme.js';
import { countOf, dotted } from '../../utils/words.js';
import DueBackCard from './components/DueBackCard.jsx';

const PAGE = 100;

const SPANS = [
  { value: false, label: 'Due now' },
  { value: true, label: 'Over six months' },
];

const sectionOf = ({ district, items }) => ({
  key: district,
  title: dotted(district, countOf(items.length, 'patient')),
  data: items,
});

const renderSectionHeader = ({ section }) => (
  <SectionTitle title={section.title} />
);

export default function DueBackScreen() {
  const today = useToday();
  const [{ lapsed, limit }, setView] = useState({ lapsed: false, limit: PAGE });
  const query = useQuery(
    dueBack,
    { today, lapsed, limit },
    { keepPrevious: true },
  );
  return (
    <Screen
      title="Due back"
      scroll={false}
      pinned={
        <ChoiceChips
          aria-label="Due since"
          scroll
          options={SPANS}
          value={lapsed}
          onChange={value => setView({ lapsed: value, limit: PAGE })}
        />
      }
    >
      <Loaded query={query} height={160} style={layout.list}>
        {({ districts, more }) => (
          <SectionList
            sections={districts.map(sectionOf)}
            renderSectionHeader={renderSectionHeader}
            renderItem={({ item }) => <DueBackCard item={item} today={today} />}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={layout.list}
            ListEmptyComponent={
              <EmptyState
                icon="account-check-outline"
                tone="good"
                title={lapsed ? 'Nobody has lapsed' : 'Nobody is due back'}
                hint="Patients show here when their next visit is due and nothing is booked."
              />
            }
            // On a tap and not on scrolling, since more patients join every district.
            ListFooterComponent={
              more ? (
                <Button
                  variant="secondary"
                  label="Add those due longer ago"
                  onPress={() => setView({ lapsed, limit: limit + PAGE })}
                />
              ) : null
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
