import { SECTIONS } from '@footround/domain/notes/sections';
import {
  ListGroup,
  ListRow,
  Loaded,
} from '../../../components/common/index.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { noteTemplates } from '../../../store/notes/wording.js';
import { dotted } from '../../../utils/words.js';

const preview = template =>
  dotted(
    ...SECTIONS.flatMap(({ key }) => template[key].split(/[:.]? *\n|[:.] *$/)),
  );

export default function TemplateList({ title, onChoose }) {
  return (
    <Loaded query={useQuery(noteTemplates)}>
      {templates => (
        <ListGroup title={title}>
          {templates.map(template => (
            <ListRow
              key={template.id}
              icon="text-box-outline"
              title={template.name}
              subtitle={preview(template)}
              subtitleLines={2}
              onPress={() => onChoose(template)}
            />
          ))}
        </ListGroup>
      )}
    </Loaded>
  );
}
