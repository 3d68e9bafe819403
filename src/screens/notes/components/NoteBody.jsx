import { hasContent, SECTIONS } from '@footround/domain/notes/sections';
import { treatmentNamesOf } from '@footround/domain/notes/treatments';
import { footRiskOf } from '@footround/domain/patients/alerts';
import { Fragment } from 'react';
import {
  Column,
  Divider,
  IconBox,
  Row,
  Text,
} from '../../../components/common/index.js';
import FeetChart from '../../../components/notes/FeetChart.jsx';
import FeetInWords from '../../../components/notes/FeetInWords.jsx';
import { layout } from '../../../styles/theme.js';
import SectionLetter from './SectionLetter.jsx';

function Part({ mark, title, text, children }) {
  return (
    <Column gap="sm">
      <Row gap="sm">
        {mark}
        <Text role="heading" variant="heading" style={layout.fill}>
          {title}
        </Text>
      </Row>
      {hasContent(text) && <Text selectable>{text.trim()}</Text>}
      {children ||
        (!hasContent(text) && <Text color="secondary">Nothing recorded</Text>)}
    </Column>
  );
}

/**
 * A whole note, to be read. `brief` is for a last check before signing: no
 * drawings, and first the treatments, which are about to be invoiced.
 */
export default function NoteBody({ note, catalogue, brief }) {
  const feet = note.footFindings;
  const risk = footRiskOf(note);
  const extras = {
    objective: (
      <>
        {!brief && hasContent(feet) && <FeetChart feet={feet} />}
        <FeetInWords feet={feet} />
      </>
    ),
    assessment: risk && (
      <Text color="secondary">Foot risk when signed: {risk.label}</Text>
    ),
  };
  const sections = SECTIONS.map(section => (
    <Part
      key={section.key}
      mark={<SectionLetter section={section} />}
      title={section.title}
      text={note[section.key]}
    >
      {extras[section.key]}
    </Part>
  ));
  const treatments = (
    <Part
      key="treatments"
      mark={<IconBox icon="medical-bag" size={30} />}
      title="Treatments"
      text={treatmentNamesOf(note, catalogue).join('\n')}
    />
  );
  const parts = brief ? [treatments, ...sections] : [...sections, treatments];
  return (
    <Column>
      {parts.map((part, index) => (
        <Fragment key={part.key}>
          {index > 0 && <Divider />}
          {part}
        </Fragment>
      ))}
    </Column>
  );
}
