import { TEMPLATES } from '@footround/domain/messages/templates';
import { Loaded, Screen } from '../../components/common/index.js';
import { useQuery } from '../../hooks/useQuery.js';
import { wordings } from '../../store/messages/templates.js';
import TemplateEditor from './components/TemplateEditor.jsx';

export default function TemplateScreen({ route }) {
  const { kind } = route.params;
  const query = useQuery(wordings);
  const title = `${TEMPLATES[kind].label} template`;
  return query.data ? (
    <TemplateEditor title={title} kind={kind} saved={query.data[kind]} />
  ) : (
    <Screen title={title}>
      <Loaded query={query} />
    </Screen>
  );
}
