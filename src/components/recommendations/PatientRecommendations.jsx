import { isOpen } from '@footround/domain/recommendations/status';
import { useState } from 'react';
import { useQuery } from '../../hooks/useQuery.js';
import { patientRecommendations } from '../../store/recommendations/recommendations.js';
import { Button, Card, Column, EmptyState, Loaded } from '../common/index.js';
import ConsentNotice from '../messages/ConsentNotice.jsx';
import Recommendation from './Recommendation.jsx';
import RecommendButton from './RecommendButton.jsx';

const PAGE = 10;

/** The profile's Recommendations tab. */
export default function PatientRecommendations({ patientId }) {
  const [limit, setLimit] = useState(PAGE);
  const query = useQuery(
    patientRecommendations,
    { patientId, limit },
    { keepPrevious: limit > PAGE },
  );
  return (
    <Loaded query={query}>
      {({ recommendations, more }) =>
        recommendations.length ? (
          <Column>
            <RecommendButton patientId={patientId} />
            {recommendations.some(isOpen) && (
              <ConsentNotice patientId={patientId} />
            )}
            {recommendations.map(recommendation => (
              <Card key={recommendation.id}>
                <Recommendation recommendation={recommendation} />
              </Card>
            ))}
            {more && (
              <Button
                label="Show earlier ones"
                variant="quiet"
                onPress={() => setLimit(limit + PAGE)}
              />
            )}
          </Column>
        ) : (
          <EmptyState
            icon="lightbulb-on-outline"
            title="No recommendations yet"
            hint="Suggest a treatment or home care, and send the advice in writing."
          >
            <RecommendButton patientId={patientId} />
          </EmptyState>
        )
      }
    </Loaded>
  );
}
