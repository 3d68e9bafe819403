import SheetHost from '../components/common/SheetHost.jsx';
import { useSession, useSyncStatus } from '../hooks/useSession.js';
import SplashScreen from '../screens/auth/SplashScreen.jsx';
import StorageProblemScreen from '../screens/auth/StorageProblemScreen.jsx';
import WelcomeScreen from '../screens/auth/WelcomeScreen.jsx';
import DeletionPendingScreen from '../screens/data/DeletionPendingScreen.jsx';
import FirstDownloadScreen from '../screens/setup/FirstDownloadScreen.jsx';
import PracticeSetupScreen from '../screens/setup/PracticeSetupScreen.jsx';
import PracticeNavigator from './PracticeNavigator.jsx';

const BEFORE_PRACTICE = {
  starting: SplashScreen,
  failed: StorageProblemScreen,
  signedOut: WelcomeScreen,
  downloading: FirstDownloadScreen,
  setup: PracticeSetupScreen,
  deletionPending: DeletionPendingScreen,
};

function stageOf({ status, account, practice }, downloaded) {
  if (status !== 'signedIn') {
    return status;
  }
  // A practice that has not arrived yet must not pass for an empty one.
  if (!downloaded && !account.needsSetup) {
    return 'downloading';
  }
  if (practice?.deletionRequestedAt) {
    return 'deletionPending';
  }
  return practice ? 'open' : 'setup';
}

export default function Root() {
  const downloaded = useSyncStatus(sync => sync.ready);
  const stage = stageOf(useSession(), downloaded);
  const Stage = BEFORE_PRACTICE[stage];
  return Stage ? (
    <SheetHost key={stage}>
      <Stage />
    </SheetHost>
  ) : (
    <PracticeNavigator />
  );
}
