import { Children, Fragment } from 'react';
import Card from './Card.jsx';
import Column from './Column.jsx';
import Divider from './Divider.jsx';
import SectionTitle from './SectionTitle.jsx';

/** Rows on one card with rules between them, under an optional capital `title`. */
export default function ListGroup({ title, action, children }) {
  const rows = Children.toArray(children);
  if (!rows.length) {
    return null;
  }
  return (
    <Column gap="sm">
      {title && <SectionTitle title={title} action={action} />}
      <Card flush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
