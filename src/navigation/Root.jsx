import { usePractice } from '../hooks/useSession.js';
import PracticeNavigator from './PracticeNavigator.jsx';

export default function Root() {
  return usePractice() && <PracticeNavigator />;
}
