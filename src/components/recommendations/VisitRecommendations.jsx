import { Fragment, memo } from 'react';
import { useQuery } from '../../hooks/useQuery.js';
import { openRecommendations } from '../../store/recommendations/recommendations.js';
import {
  Card,
  Column,
  Divider,
  Loaded,
  SectionTitle,
} from '../common/index.js';
import ConsentNotice from '../messages/ConsentNotice.jsx';
import Recommendation from './Recommendation.jsx';
import RecommendButton from './RecommendButton.jsx';

/**
 * A patient's open recommendations at a visit, and the way to add one.
 * `unexplained` is as for MessageButton.
 */
function VisitRecommendations({ patientId, appointmentId, unexplained }) {
  const query = useQuery(openRecommendations, patientId);
  const add = <RecommendButton {...{ patientId, appointmentId }} />;
  if (!query.error && !query.data?.length) {
    return add;
  }
  return (
    <Column gap="sm">
      <SectionTitle title="Recommended" />
      <Card>
        <Loaded query={query}>
          {open =>
            open.map(recommendation => (
              <Fragment key={recommendation.id}>
                <Recommendation recommendation={recommendation} brief />
                <Divider />
              </Fragment>
            ))
          }
        </Loaded>
        {!unexplained && <ConsentNotice patientId={patientId} />}
        {add}
      </Card>
    </Column>
  );
}

// The note's editor draws again at each keystroke.
export default memo(VisitRecommendations);
