import { useState } from 'react';
import { FlatList } from 'react-native';
import {
  ChoiceChips,
  Column,
  Notice,
} from '../../../components/common/index.js';
import { layout } from '../../../styles/theme.js';
import { countOf } from '../../../utils/words.js';
import ColumnCard from './ColumnCard.jsx';
import RowCard from './RowCard.jsx';

const LISTS = {
  faulty: 'Problems',
  ready: 'Ready',
  listed: 'Already listed',
  columns: 'Columns',
};

function summaryOf({ ready, faulty, listed, columns }) {
  const unread = columns.filter(column => !column.field);
  const leftOut = [
    faulty.length && `${countOf(faulty.length, 'row')} with problems`,
    listed.length && `${countOf(listed.length, 'patient')} you have already`,
    unread.length && countOf(unread.length, 'column'),
  ].filter(Boolean);
  return {
    tone: faulty.length || !ready.length ? 'warning' : 'good',
    title: ready.length
      ? `${countOf(ready.length, 'patient')} ready to add`
      : 'Nobody to add',
    body: leftOut.length
      ? `Left out: ${leftOut.join(', ')}.`
      : 'Every row and column was read.',
  };
}

const renderRow = ({ item }) => <RowCard row={item} />;
const renderColumn = ({ item }) => <ColumnCard column={item} />;

/** How a file was read. `action` is a Button's props, for under the summary. */
export default function ImportPreview({ preview, failure, action }) {
  const options = Object.entries(LISTS)
    .map(([value, label]) => ({ value, label, count: preview[value].length }))
    .filter(option => option.count);
  const [chosen, setChosen] = useState(null);
  const shown = preview[chosen]?.length ? chosen : options[0].value;

  return (
    <FlatList
      data={preview[shown]}
      renderItem={shown === 'columns' ? renderColumn : renderRow}
      contentContainerStyle={layout.list}
      ListHeaderComponent={
        <Column>
          {failure ? (
            <Notice
              tone="danger"
              title="Not everyone was added"
              body={`${failure} Adding again skips those who are in.`}
            />
          ) : null}
          <Notice {...summaryOf(preview)} action={action} />
          <ChoiceChips
            aria-label="Show"
            options={options}
            value={shown}
            onChange={setChosen}
          />
        </Column>
      }
    />
  );
}
