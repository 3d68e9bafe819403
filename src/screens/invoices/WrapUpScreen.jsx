import { Loaded, Screen } from '../../components/common/index.js';
import { useQuery } from '../../hooks/useQuery.js';
import { wrapUp } from '../../store/invoices/wrapUp.js';
import WrapUpSteps from './wrapUp/WrapUpSteps.jsx';

export default function WrapUpScreen({ route }) {
  const query = useQuery(wrapUp, route.params.appointmentId);
  return query.data && !query.error ? (
    <WrapUpSteps {...query.data} />
  ) : (
    <Screen title="Wrap up">
      <Loaded query={query} />
    </Screen>
  );
}
