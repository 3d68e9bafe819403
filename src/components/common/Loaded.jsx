import EmptyState from './EmptyState.jsx';
import Loading from './Loading.jsx';

/** Shows a useQuery result: Loading (which gets other props), its error, or `children(data)`. */
export default function Loaded({ query, children, ...loading }) {
  const { data, error, retry } = query;
  if (error) {
    return (
      <EmptyState
        icon="database-alert-outline"
        tone="danger"
        title="Couldn’t load this"
        hint={error.message}
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  return data === undefined ? <Loading {...loading} /> : children(data);
}
